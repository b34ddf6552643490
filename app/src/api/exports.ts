import type { ExportKind, ExportQuery } from '@frontline/core';
import type { ApiThunk } from './baseApi';
import { request } from './client';

const TIMEOUT_MS = 300_000;

export function fetchExport(
  kind: ExportKind,
  params: ExportQuery,
): ApiThunk<string> {
  return request({
    url: `/admin/exports/${kind}.csv`,
    params,
    timeout: TIMEOUT_MS,
  });
}
