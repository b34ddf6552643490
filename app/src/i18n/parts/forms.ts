export const forms = {
  conflict: {
    lead: 'Someone else changed this while you were writing.',
    both: 'Both together',
    whatStays: 'What stays',
    apply: 'Save choice',
    undecided_one: 'Choose what stays.',
    undecided_other: 'Choose what stays in all {{count}}.',
    gone: 'This is no longer there.',
  },
  unanswered: {
    message:
      '“{{name}}” got no reply and may be saved already. Save stores it once, with any changes that you make here.',
    startAnother: 'Add another',
  },
} as const;
