/**
 * An entry names its order, and remembers when it was mailed. An earlier notice of an order was
 * filed in the instant that the order was settled.
 */
export const orderNotices = `
alter table inbox_entries
  add "orderId" uuid,
  add "mailedAt" timestamptz(3);

update inbox_entries entry set "orderId" = redemptions.id
from redemptions
where entry."ideaId" is null and entry."orgId" = redemptions."orgId" and entry."userId" = redemptions."userId"
  and entry."updatedAt" = redemptions."settledAt" and entry.title = redemptions."rewardName";
`;
