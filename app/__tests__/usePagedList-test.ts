import { waitFor } from '@testing-library/react-native';
import { createElement, Fragment } from 'react';
import { useGetAllRewardsInfiniteQuery } from '../src/api/admin';
import { usePagedList } from '../src/hooks/usePagedList';
import { network } from './support/network';
import { hookIn, renderWithStore } from './support/render';
import { newOrganization } from './support/server';

test('the next page comes even if it is asked for during a refresh', async () => {
  const { admin } = await newOrganization();
  for (let cost = 1; cost <= 51; cost++) {
    const reward = { name: 'Tea', description: '', cost, kind: 'benefit' };
    await admin.api.post('/admin/rewards', reward);
  }
  const { store } = await renderWithStore(createElement(Fragment), {
    as: admin,
  });
  const list = await hookIn(store, () =>
    usePagedList(useGetAllRewardsInfiniteQuery()),
  );
  await waitFor(() => expect(list.current.items).toHaveLength(50));

  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  network.intercept((_request, send) => held.then(send));
  list.current.onRefresh();
  list.current.onLoadMore?.();
  release();
  await waitFor(() => expect(list.current.items).toHaveLength(51));
});
