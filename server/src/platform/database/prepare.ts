import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db } from './driver.ts';

/** Each parameter of a prepared query, as SQL that stands for a value which is not known yet. */
export type Params<Values> = {
  readonly [Name in keyof Values]-?: RawBuilder<Values[Name]>;
};

/** For a fragment that serves prepared queries and plain ones alike. */
export type ValuesOrParams<Values> = Values | Params<Values>;

class Placeholder<Values> {
  readonly name: keyof Values;

  constructor(name: keyof Values) {
    this.name = name;
  }
}

/** Builds a query's SQL once, for paths so busy that building it costs more than running it. */
export function prepare<Values extends object, Row>(
  build: (
    db: Db,
    params: Params<Values>,
  ) => { compile(db: Db): CompiledQuery<Row> },
): (db: Db, values: Values) => Promise<Row[]> {
  const params = new Proxy({} as Params<Values>, {
    get: (_, name) => sql.val(new Placeholder(name as keyof Values)),
  });
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    compiled ??= build(db, params).compile(db);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
