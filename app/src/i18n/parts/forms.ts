export const forms = {
  conflict: {
    lead: 'Someone else changed this while you were writing.',
    both: 'Both together',
    whatStays: 'What stays',
    apply: 'Save choice',
    undecided_one: 'Choose what stays.',
    undecided_other: 'Choose for each of the {{count}} fields.',
    gone: 'This is no longer there.',
    devices: {
      theirs: 'On the other device',
      mine: 'On this device',
      keepTheirs: 'Keep the other',
      keepMine: 'Keep this one',
    },
  },
  discard: {
    numbers: {
      title: 'Discard these numbers?',
      message: 'What you wrote in the result stays.',
    },
    place: {
      title: 'Discard this place?',
      message: 'It is taken off the list.',
    },
  },
  voting: {
    countedEarlier: {
      confirm:
        'Your first try went through, as Confirm. A vote cannot be changed.',
      reject:
        'Your first try went through, as Reject. A vote cannot be changed.',
    },
    addAsComment: 'Add as comment',
  },
  unanswered: {
    message: '“{{name}}” may be saved already. Saving here corrects it.',
    startAnother: 'Add another',
  },
  notSetUp: {
    emailHint: 'Mistyped? Correct it here to sign in.',
    continue: 'Continue',
  },
  idea: {
    archivedEarlier: 'It was archived already, so this reason was not added.',
  },
  score: {
    maybePlaced:
      'Your last try got no reply and may have gone through. Redeem orders this once.',
    placedEarlier: 'Your last try went through.',
    showOrder: 'Show order',
    orderAnother: 'Order another',
    orderedOnce: {
      pending: 'You have one order from these tries.',
      fulfilled: 'Your earlier order was fulfilled. Nothing more was ordered.',
      refused: 'Your earlier order was refused. Nothing more was ordered.',
    },
    dearer_one: 'The cost has gone up to {{count}} point.',
    dearer_other: 'The cost has gone up to {{count, number}} points.',
    acceptCost: 'Accept',
    acceptCostFirst: 'Accept the new cost first.',
  },
  admin: {
    orders: {
      settledEarlier: {
        withNote:
          'This order is settled already, with the note “{{note}}”. Give {{name}} your correction yourself.',
        withoutNote:
          'This order is settled already, without a note. Give {{name}} your note yourself.',
      },
    },
  },
} as const;
