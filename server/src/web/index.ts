import type { Config } from '../platform/config.ts';
import type { Api } from '../platform/http/api.ts';

export async function serveWeb(_app: Api, _config: Config): Promise<void> {}
