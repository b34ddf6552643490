import type { UnknownAction } from '@reduxjs/toolkit';
import { t } from 'i18next';
import type { DeviceRecords } from '../../helpers/device/records';
import { showToast } from '../../helpers/toast';
import type { RootState, SessionContext } from '../effect';

type Mirror<Value> = {
  records: DeviceRecords<Value>;
  select: (state: RootState) => Record<string, Value>;
  /** Puts a record that the device holds into the state, or removes it. */
  stored: (record: { id: string; value: Value | undefined }) => UnknownAction;
};

/**
 * Loads a map of records into the state and from then on keeps both the same. Only records that
 * changed are written, so two browser tabs never overwrite each other's.
 */
export async function mirrorToDevice<Value>(
  { session, signal, dispatch, getState, onChange }: SessionContext,
  { records, select, stored }: Mirror<Value>,
): Promise<void> {
  const onDevice = new Map<string, Value | undefined>();
  const failed = new Set<string>();

  function receive(id: string, value: Value | undefined) {
    onDevice.set(id, value);
    dispatch(stored({ id, value }));
  }

  function write(id: string, value: Value | undefined) {
    onDevice.set(id, value);
    records.write(session, id, value).then(
      () => failed.delete(id),
      () => {
        if (failed.size === 0) showToast(t('sync.storageFull'), 'error');
        failed.add(id);
      },
    );
  }

  function writeChanges() {
    const current = select(getState());
    for (const id of new Set([...Object.keys(current), ...onDevice.keys()])) {
      if (current[id] !== onDevice.get(id) || failed.has(id)) {
        write(id, current[id]);
      }
    }
  }

  records.watch(session, receive, signal);
  // If storage cannot be read, open the app anyway and leave the records untouched.
  const loaded = await records
    .load(session)
    .catch((): Record<string, Value> => {
      showToast(t('sync.storageUnreadable'), 'error');
      return {};
    });
  for (const [id, value] of Object.entries(loaded)) {
    if (!onDevice.has(id)) receive(id, value);
  }
  onChange(select, writeChanges);
}
