/** Refusals about points and rewards. */
export const points = {
  'id_taken.order': 'Another order has this id',
  'forbidden.fulfilOwnOrder': 'Another admin has to fulfil your own order',
  cost_changed: ({ cost }: { cost: number }) =>
    `This reward now costs ${cost} points`,
  already_settled: ({ status }: { status: 'fulfilled' | 'refused' }) =>
    `This order has already been ${status}`,
};
