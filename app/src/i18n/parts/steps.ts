export const steps = {
  pair: {
    origin: '{{name}} · {{date}} · {{step}}',
    originOfAttempt: '{{name}} · {{date}} · {{step}}, attempt {{round}}',
    picture: '{{side}}: {{about}}',
    overlay: 'Overlay',
    sideBySide: 'Side by side',
    change: 'Choose others',
    choose: 'Choose Before and After',
    use: 'Use these',
    clearsVotes_one:
      'Other pictures clear the confirmation. Your peers then vote again.',
    clearsVotes_other:
      'Other pictures clear the confirmations. Your peers then vote again.',
    chosenMeanwhile:
      'A colleague has just chosen these pictures. Choose again if you want others.',
  },
  thanks: {
    title: 'Thank you!',
    paid_one: 'Thank you! +{{count, number}} point for you',
    paid_other: 'Thank you! +{{count, number}} points for you',
    next: '{{team}} can see it now. Next, try a small change: advance to Experiment when you are ready.',
    fixed:
      'Next, two peers check that it works. You hear when they have confirmed.',
    queued:
      'Thank you! It is saved, and will be submitted as soon as there is a connection.',
  },
  fix: {
    offer: 'Already fixed it?',
    notYet: 'It is not fixed yet',
    wrong: 'What was wrong',
    wrongExample: 'We walked to the far rack for tape.',
    did: 'What I did',
    didExample: 'Hung a tape holder at the bench.',
    didMissing: 'Say in a few words what you did',
    better: 'What is better now',
    betterExample: 'Nobody leaves the bench.',
  },
  idea: {
    addTrial: 'Add the trial now',
    resultRemoved: 'The result is removed. Peers wait until you send one.',
    pastLimit_one:
      'You were paid for {{count, number}} idea in the last 24 hours, the most in a day. You can go on, without points.',
    pastLimit_other:
      'You were paid for {{count, number}} ideas in the last 24 hours, the most in a day. You can go on, without points.',
    colleaguePastLimit:
      '{{name}} has reached the most for a day, and gets no points for this step.',
    wasPastLimit: 'You had reached the most for a day, so it paid you nothing.',
    fields: { beforeMediaId: 'Before picture', afterMediaId: 'After picture' },
  },
  measuring: {
    unitShort: 'min, kg',
    whichIsBetter: 'Which way is better',
    better: { lower: 'Lower is better', higher: 'Higher is better' },
    worse: 'Worse than before',
    addTimes: 'Add how often it happens',
    changeTimes: 'Change how often it happens',
    timesSuffix_one: 'time',
    timesSuffix_other: 'times',
    often_one: 'Once {{period}}',
    often_other: '{{times}} times {{period}}',
    addWords: 'Add your own words',
    means: 'Your readings average {{before}} before and {{after}} after.',
    useMeans: 'Use these numbers',
  },
  savings: {
    sum: {
      day: '{{gain}} × {{price}} × {{times}} a day × {{periods}} working days',
      week: '{{gain}} × {{price}} × {{times}} a week × {{periods}} working weeks',
      month: '{{gain}} × {{price}} × {{times}} a month × {{periods}} months',
      year: '{{gain}} × {{price}} × {{times}} a year',
    },
    correct: 'Correct the savings',
    correctHint:
      'The team sees the new figure and your reason, and can no longer change it. It is logged.',
    rightFigure: 'The right savings a year',
    reason: 'Reason',
    needsFigure: 'Enter a figure other than the present one.',
    correctionSaved: 'The savings are corrected.',
    corrected: 'Corrected by {{name}}: {{reason}}',
  },
  spreading: {
    followsSlip: 'Takes up an improvement that slipped',
    hasConcern:
      'This idea has an open safety concern. It cannot be copied until that is closed.',
    cannotCopy: 'This idea cannot be copied now.',
  },
  story: {
    basis: {
      saw: '{{name}} (saw it)',
      tried: '{{name}} (tried it)',
      read: '{{name}} (read it)',
    },
    resultVerifiedBy: 'Result verified by {{names}}',
    readings: 'Measured in {{readings}}, on {{days}}, by {{people}}.',
    readingCount_one: '{{count, number}} reading',
    readingCount_other: '{{count, number}} readings',
    dayCount_one: '{{count, number}} day',
    dayCount_other: '{{count, number}} days',
    peopleCount_one: '{{count, number}} person',
    peopleCount_other: '{{count, number}} people',
    concern_one: 'Do not copy: {{name}} has raised a safety concern',
    concern_other:
      'Do not copy: {{count}} safety concerns are open, one from {{name}}',
    concernWithoutText: 'It was rejected as unsafe.',
    held: 'Still worked on {{date}}',
    slipped: '{{name}} found on {{date}} that it had slipped',
    scanToRead: 'Scan to read more',
    archived: 'This idea is archived',
    archivedDone:
      '{{name}} archived it after it was done. Its story can be printed again once it is restored.',
    archivedEarly:
      '{{name}} archived it before it was done, so it has no story.',
  },
} as const;
