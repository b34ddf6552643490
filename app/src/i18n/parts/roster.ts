export const roster = {
  admin: {
    people: {
      find: 'Search by name, number or e-mail',
      notInvited: 'Not invited yet',
      notSignedIn: 'Has not signed in',
    },
    invite: {
      listHint:
        'Type one, or paste a list from a mail. For a staff list with teams or employee numbers, load a roster.',
      nameLeftOut:
        'Line {{line}}: invited as {{name}}, since it was unclear which words are the name. Correct it in People.',
    },
    invitation: {
      unsent: 'Their invitation has not been sent yet.',
      send: 'Send the invitation',
      byCard: 'They have not signed in yet. Print them a sign-in card.',
      remove: 'Remove',
      removeTitle: 'Remove {{name}}?',
      removeMessage:
        'They leave People, and their employee number can be used again.',
      removed: '{{name}} was removed',
    },
    identity: {
      labels: {
        displayName: 'Name',
        employeeNumber: 'Employee number',
        email: 'E-mail address',
      },
      titles: {
        displayName: 'Correct the name',
        employeeNumber: 'Correct the employee number',
        email: 'Correct the address',
      },
      none: 'None',
      addressGivesAccess:
        'Whoever reads this mailbox can sign in as them, and spend their points.',
      addressMoves:
        'They are signed out. Whoever reads the new mailbox can sign in as them, and spend their points.',
      ownAddress: 'Your sign-in codes will go to the new address.',
    },
    addAccount: {
      open: 'Add by number',
      title: 'Add someone without e-mail',
      message: 'They sign in with a printed card.',
      confirm: 'Add',
    },
  },
  roster: {
    open: 'Load a roster',
    intro:
      'Bring the staff list from HR, as an Excel or CSV file. Each person needs an employee number or an e-mail address. You see what will happen before anything changes.',
    choose: 'Choose a file',
    paste: 'Or paste rows',
    pasteHint: 'Copy them from a spreadsheet, with their headings.',
    readPasted: 'Read the pasted rows',
    back: 'Back',
    next: 'Next',
    columns: {
      title: 'Which column is which?',
      sheet: 'Sheet',
      hasHeadings: 'Row {{line}} has the headings',
      unnamed: 'Column {{number}}',
    },
    fields: {
      ignored: 'Not used',
      name: 'Full name',
      firstName: 'First name',
      lastName: 'Last name',
      employeeNumber: 'Employee number',
      email: 'E-mail address',
      team: 'Team',
      role: 'Role in this app',
      locale: 'Language',
    },
    languages: { en: 'English', es: 'Spanish' },
    review: {
      title: 'What will happen',
      hint: 'Nothing has changed yet. Loading sends no mail.',
      newTeams_one: 'New team: {{names}}',
      newTeams_other: '{{count}} new teams: {{names}}',
      newAdmins_one: '{{names}} becomes an admin.',
      newAdmins_other: 'These become admins: {{names}}',
      missing_one:
        '{{count}} person is not in this roster. You decide about them afterwards.',
      missing_other:
        '{{count}} people are not in this roster. You decide about them afterwards.',
      load: 'Load',
      progress: '{{done}} of {{total}} rows loaded',
      brokeOff: 'Some rows may be loaded. Load again to finish.',
    },
    rows: {
      show: 'Rows',
      groups: {
        skipped: 'Skipped: {{total}}',
        noted: 'To check: {{total}}',
        created: 'New: {{total}}',
        updated: 'Changed: {{total}}',
        unchanged: 'Same: {{total}}',
      },
      line: 'Row {{line}}',
      change: '{{field}}: {{from}} → {{to}}',
      noName: 'No name',
      more: 'Show more',
    },
    result: {
      title: 'The roster is loaded',
      counts: 'Added: {{created}}. Changed: {{updated}}. Skipped: {{skipped}}.',
      cards_one: '{{count}} person has no address, and signs in with a card.',
      cards_other: '{{count}} people have no address, and sign in with a card.',
      printCards: 'Print cards',
    },
    uninvited: {
      count_one: '{{count}} person from a roster has not been invited.',
      count_other: '{{count}} people from a roster have not been invited.',
      send: 'Send invitations',
      title_one: 'Invite {{count}} person?',
      title_other: 'Invite {{count}} people?',
      message: 'Each gets one mail that says how to sign in.',
      sent: 'The invitations are on their way',
    },
    missing: {
      title: 'Not in this roster',
      hint: 'They stay as they are, unless you choose them and deactivate them.',
      all: 'Choose all {{total}}',
      deactivate: 'Deactivate the chosen',
      ask_one: 'Deactivate {{count}} person?',
      ask_other: 'Deactivate {{count}} people?',
      done: 'They are deactivated',
    },
  },
} as const;
