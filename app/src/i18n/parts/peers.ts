export const peers = {
  voting: {
    basisTitle: 'How do you know that it works?',
    basis: { saw: 'I saw it', tried: 'I tried it', read: 'I read it' },
    basisWhen: {
      saw: 'Saw it work, {{when}}',
      tried: 'Tried it, {{when}}',
      read: 'Read it, {{when}}',
    },
    basisCount: {
      saw: '{{count}} saw it',
      tried: '{{count}} tried it',
      read: '{{count}} read it',
    },
    basisSends: 'Your answer confirms the result.',
    addPhoto: 'Add a photo of your own',
    pastDailyLimit:
      'This vote counts, but earns no points: you have reached the limit of paid votes for 24 hours.',
    awaitsNewResult:
      'This was sent back. Peers are asked when the team sends a new result.',
    openToEveryone:
      '{{team}} has too few peers left who could vote, so voting is open to the whole organization.',
    commonReasons: [
      'I could not see the improvement.',
      'It needs a before and after measurement.',
      'The trial was too short.',
      'It causes another problem.',
    ],
    changed: 'The evidence has just changed. Read it again, then vote.',
    unsafe: 'It is not safe.',
    unsafeTooLate:
      'Your reject came too late to count, but your safety concern was raised.',
    unsafeNotRaised:
      'Your safety concern was not raised. Open the idea and raise it there.',
    unsafeRaises:
      'This also raises a safety concern. The team and its managers are told at once.',
  },
  queue: { list: 'Ideas that await your vote' },
  questions: {
    title: 'Questions',
    ask: 'Ask a question',
    askMessage:
      'You hear the answer in your inbox, and can vote afterwards. Asking earns no points.',
    field: 'Your question',
    send: 'Send',
    sent: 'Question sent',
    asked: '{{name}} asked, {{when}}',
    askedEarlier: '{{name}} asked about attempt {{round}}, {{when}}',
    answered: '{{name}} answered, {{when}}',
    waiting: 'Not answered yet',
    answer: 'Answer',
    answerName: 'Answer {{name}}',
    answerField: 'Your answer',
    answerSent: 'Answer sent',
    pass: 'Not my area',
    passSent: 'Passed on to others',
    passed: 'You passed this on as not your area. You can still vote.',
  },
  concerns: {
    title_one: 'Safety concern',
    title_other: '{{count}} safety concerns',
    raise: 'Raise a safety concern',
    raiseMessage:
      'The people on this idea and the team’s managers are told at once. If someone is in danger now, stop the work and tell a supervisor in person.',
    field: 'What could go wrong?',
    raiseAction: 'Raise concern',
    offline: 'This needs a connection. Tell a supervisor in person.',
    raised: 'Safety concern raised',
    by: '{{name}}, {{when}}',
    ofReject: 'Rejected as not safe.',
    meaning:
      'The idea cannot be copied until the person who raised this, or a manager, closes it.',
    close: 'Close with a note',
    closeName: 'Close with a note the concern that {{name}} raised',
    closeTitle: 'Close this safety concern?',
    noteField: 'Why is it safe now?',
    closeAction: 'Close concern',
    closed: 'Safety concern closed',
    ofSourceTitle: 'Safety concern about the original',
    ofSource: 'Read it before you go on with this copy.',
    openSource: 'Open the original',
  },
  hold: {
    title: 'Did it hold?',
    notDue: 'From {{date}}, a peer can check that it still works.',
    yourTurn: 'Go and see whether it still works as it did when it was done.',
    check: 'Check that it still works',
    question: 'Does it still work? Checking earns no points.',
    outcome: { held: 'It held', slipped: 'It slipped' },
    sheetTitle: { held: 'It still works', slipped: 'It has slipped' },
    sheetMessage: {
      held: 'The people who made the fix will hear of it.',
      slipped:
        'The people who made the fix and the team’s managers will hear of it.',
    },
    addPhoto: 'Add a photo of it today',
    comment: 'What did you see?',
    send: 'Send',
    thanks: 'Thanks for checking',
    countedEarlier: {
      held: 'Your first try went through, as It held.',
      slipped: 'Your first try went through, as It slipped.',
    },
    found: {
      held: 'Found that it held, {{when}}',
      slipped: 'Found that it slipped, {{when}}',
    },
    followUp: 'Start a follow-up idea',
    followUpRow: 'Follow-up',
    follows: 'Follows up on a fix that slipped',
  },
  impact: {
    held: 'Savings that held',
    heldCount: 'Held',
    slippedCount: 'Slipped',
    uncheckedCount: 'Not checked',
    heldShare: 'Of {{total}} estimated',
    heldTooEarly:
      'Peers check an idea 30 days after it is done. Choose a longer period to see what held.',
  },
};
