export const live = {
  titles: { Order: 'Order', OrderToSettle: 'Order' },
  welcome: {
    haveCode: 'I already have a code',
    codeEarlier:
      'Type the six digits that we sent to {{email}}. A code works for ten minutes.',
    codeSlow:
      'The mail to {{email}} is taking longer than usual. Type its six digits here when it arrives.',
  },
  order: {
    unavailable: 'You cannot open this order',
    unavailableHint:
      'If the link came by mail, sign in with the address that it was sent to.',
  },
  inbox: {
    otherEvent: 'There is news',
    events: { order_placed: '{{name}} ordered a reward' },
    folded: { order_placed: 'Ordered' },
  },
  profile: { kinds: { order_placed: 'Someone orders a reward' } },
  admin: { orders: { all: 'All orders' } },
} as const;
