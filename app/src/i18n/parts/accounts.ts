export const accounts = {
  admin: {
    people: { invitationRefused: 'Invitation refused' },
    invitation: {
      title: 'Invitation',
      unused: 'They have not signed in yet.',
      refused:
        'The mail server knows no mailbox with this address. Check its spelling.',
      address: 'E-mail address',
      correct: 'Correct the address',
      correctMessage:
        'The invitation goes to the new address, and no longer holds for the old one.',
      resend: 'Send again',
      sent: 'The invitation is on its way to {{email}}',
      withdraw: 'Withdraw',
      withdrawTitle: 'Withdraw the invitation of {{name}}?',
      withdrawMessage:
        'They leave People, and {{email}} can be invited again. An address on one of your domains can still join as a member; deactivate them to prevent that.',
      withdrawn: 'The invitation was withdrawn',
    },
    invite: {
      unanswered:
        'Your last list got no reply and may have been sent. Sending again corrects it: an address that you take out is withdrawn.',
      startAnother: 'New list',
      withdrawn: 'No longer in the list, so its invitation is withdrawn',
    },
  },
} as const;
