export const voting = {
  confirm: 'Confirm',
  reject: 'Reject',
  confirmTitle: 'Confirm this result?',
  confirmMessage: 'You are saying that the result is real.',
  confirmAction: 'Yes, confirm',
  rejectTitle: 'Reject this result?',
  rejectMessage:
    'The idea returns to Experiment and its votes are cleared. A reason helps the next try.',
  rejectAction: 'Yes, reject',
  reasonsLabel: 'Common reasons',
  reasons: [
    'I could not see the improvement.',
    'It needs a before and after measurement.',
    'The trial was too short.',
    'It causes another problem.',
    'It is not safe.',
  ],
  comment: 'Comment',
  pays_one: 'Either vote earns you {{count, number}} point.',
  pays_other: 'Either vote earns you {{count, number}} points.',
  paysNothing: 'This vote earns no points.',
  noResultYet: 'There is no result to confirm yet.',
  voted_confirm: 'Confirmed',
  voted_reject: 'Sent back to Experiment',
  votedAndWon: '{{outcome}}. {{won}}',

  changed:
    'The trial or its result has just changed. Read it again, then vote.',
  peers: 'Peer verification',
  tally: '{{count}} of {{needed}} confirmed',
  confirmedWhen: 'Confirmed {{when}}',
  rejectedWhen: 'Rejected {{when}}',
  notCounted: 'Has since joined the idea, so this no longer counts',
  awaitsResult: 'Peers are asked as soon as there is a result.',
  openToTeam: 'Anyone in {{team}} who is not on the idea can vote.',
  openToAll:
    '{{team}} has fewer than two peers who could vote, so voting is open to the whole organization.',
  tooFew:
    'This idea has to wait: the organization has too few people who are not on it. An admin can invite more colleagues.',
  candidates: 'Who could confirm',
  nudge: 'Nudge',
  nudgeName: 'Nudge {{name}}',
  nudged: 'Nudged today',
  sentBack: '{{name}} sent this back',
  oldResult:
    'This is still the result of the attempt that was sent back. Update it with what you found this time.',
  newTrial:
    'Change the trial and try again. A new trial needs a new result; the old one stays under Earlier attempts.',
  noReason: 'No reason was given. Ask in the comments.',
  attempts: 'Earlier attempts',
  attempt: 'Attempt {{number}}',
  outcome_rejected: 'Rejected {{when}}',
  outcome_changed: 'Changed after a confirmation, {{when}}',
} as const;

export const queue = {
  position_one: '{{count}} idea awaits your vote',
  position_other: '{{count}} ideas await your vote',
  positionMore: 'More than {{count}} ideas await your vote',
  trialOn: 'Trial on {{date}}',
  sentBackBefore: 'Why {{name}} sent an earlier attempt back',
  open: 'Open the whole idea',
  upNext: 'Up next',
  empty: 'Nothing to verify',
  emptyHint:
    'When a colleague records a result, it shows up here for your vote.',
} as const;
