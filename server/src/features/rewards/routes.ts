import {
  adjustmentBodySchema,
  pointEntrySchema,
  idParamsSchema,
  newRewardBodySchema,
  orderSchema,
  ordersQuerySchema,
  pageQuerySchema,
  pageSchema,
  redeemBodySchema,
  redemptionSchema,
  rewardChangeBodySchema,
  rewardSchema,
  settleBodySchema,
} from '@frontline/core';
import type { Api } from '../../platform/http/api.ts';
import { changeReward, createReward } from './catalog.ts';
import {
  getRedemption,
  listRedemptions,
  listRewards,
  toOrders,
} from './queries.ts';
import { redeem } from './redeem.ts';
import { settleOrder } from './settleOrder.ts';
import { adjustBalance } from './adjustBalance.ts';

const catalog = {
  querystring: pageQuerySchema,
  response: { 200: pageSchema(rewardSchema) },
};

export function rewardsRoutes(app: Api): void {
  app.get(
    '/rewards',
    { schema: { ...catalog, summary: 'The rewards on offer' } },
    ({ scope, query }) => listRewards(scope, 'offered', query.cursor),
  );

  app.get(
    '/redemptions',
    {
      schema: {
        summary: 'My orders',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(redemptionSchema) },
      },
    },
    ({ scope, query }) =>
      listRedemptions(scope, { userId: scope.caller.id }, query.cursor),
  );

  app.get(
    '/redemptions/:id',
    {
      schema: {
        summary: 'One of my orders',
        params: idParamsSchema,
        response: { 200: redemptionSchema },
      },
    },
    ({ scope, params: { id } }) =>
      getRedemption(scope, { id, userId: scope.caller.id }),
  );

  app.post(
    '/redemptions',
    {
      schema: {
        summary: 'Exchange points for a reward',
        body: redeemBodySchema,
        response: { 201: redemptionSchema },
      },
    },
    async ({ scope, body }, reply) =>
      reply.code(201).send(await redeem(scope, body)),
  );

  app.get(
    '/admin/rewards',
    { schema: { ...catalog, summary: 'All rewards, retired ones too' } },
    ({ scope, query }) => listRewards(scope, 'all', query.cursor),
  );

  app.post(
    '/admin/rewards',
    {
      schema: {
        summary: 'Add a reward',
        body: newRewardBodySchema,
        response: { 201: rewardSchema },
      },
    },
    async ({ scope, body }, reply) =>
      reply.code(201).send(await createReward(scope, body)),
  );

  app.patch(
    '/admin/rewards/:id',
    {
      schema: {
        summary: 'Edit or retire a reward',
        params: idParamsSchema,
        body: rewardChangeBodySchema,
        response: { 200: rewardSchema },
      },
    },
    ({ scope, params, body }) => changeReward(scope, params.id, body),
  );

  app.get(
    '/admin/redemptions',
    {
      schema: {
        summary: "Everyone's orders",
        querystring: ordersQuerySchema,
        response: { 200: pageSchema(orderSchema) },
      },
    },
    async ({ scope, query: { cursor, ...filter } }) => {
      const { items, nextCursor } = await listRedemptions(
        scope,
        filter,
        cursor,
      );
      return { items: await toOrders(scope, items), nextCursor };
    },
  );

  app.get(
    '/admin/redemptions/:id',
    {
      schema: {
        summary: "Anyone's order",
        params: idParamsSchema,
        response: { 200: orderSchema },
      },
    },
    async ({ scope, params: { id } }) => {
      const [order] = await toOrders(scope, [
        await getRedemption(scope, { id }),
      ]);
      return order;
    },
  );

  app.patch(
    '/admin/redemptions/:id',
    {
      schema: {
        summary: 'Fulfil or refuse an order',
        params: idParamsSchema,
        body: settleBodySchema,
        response: { 200: redemptionSchema },
      },
    },
    ({ scope, params, body }) => settleOrder(scope, params.id, body),
  );

  app.post(
    '/admin/point-adjustments',
    {
      schema: {
        summary: 'Add to or take from someone’s balance, with a reason',
        body: adjustmentBodySchema,
        response: { 201: pointEntrySchema },
      },
    },
    async ({ scope, body }, reply) =>
      reply.code(201).send(await adjustBalance(scope, body)),
  );
}
