import * as z from 'zod';
import { deviceRecords } from '../../helpers/device/records';
import { fieldsSaved } from '../../reducers/savedFields.reducer';
import type { SessionContext } from '../effect';
import { mirrorToDevice } from './mirrorToDevice';

export function keepSavedFields(context: SessionContext): Promise<void> {
  return mirrorToDevice(context, {
    records: deviceRecords('fields', z.record(z.string(), z.string())),
    select: (state) => state.savedFields,
    stored: fieldsSaved,
  });
}
