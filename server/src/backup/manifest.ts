import { z } from 'zod';
import release from '../../../package.json' with { type: 'json' };
import { MIGRATIONS } from '../migrations/index.ts';

const FORMAT = 1;

const anyManifest = z.object({
  product: z.literal(release.name),
  format: z.number(),
  release: z.string(),
  migrations: z.array(z.string()).default([]),
});

export function writeManifest(migrations: string[]): string {
  const manifest = {
    product: release.name,
    format: FORMAT,
    release: release.version,
    createdAt: new Date(),
    migrations,
  };
  return JSON.stringify(manifest, null, 2);
}

/** The migrations that made the backup's tables, or undefined if this is no manifest. */
export function readManifest(
  content: unknown,
): Record<string, string> | undefined {
  const { data: manifest } = anyManifest.safeParse(content);
  if (!manifest) return undefined;
  const known = Object.entries(MIGRATIONS).filter(([name]) =>
    manifest.migrations.includes(name),
  );
  if (manifest.format > FORMAT || known.length < manifest.migrations.length) {
    throw new Error(
      `This backup was written by a newer release (${manifest.release}). Upgrade to restore it; nothing was changed.`,
    );
  }
  return Object.fromEntries(known);
}
