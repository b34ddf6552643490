import type { CompiledQuery } from 'kysely';
import type { Db } from './driver.ts';

class Placeholder {
  readonly name: string | symbol;

  constructor(name: string | symbol) {
    this.name = name;
  }
}

/**
 * Builds a query's SQL once, for paths so busy that building it costs more than running it.
 * Inside `build`, each parameter is a stand-in: pass it on whole and never branch on it.
 */
export function prepare<Params extends object, Row>(
  build: (db: Db, params: Params) => { compile(db: Db): CompiledQuery<Row> },
): (db: Db, params: Params) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, params) => {
    compiled ??= build(
      db,
      new Proxy({} as Params, { get: (_, name) => new Placeholder(name) }),
    ).compile(db);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? params[value.name as keyof Params] : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
