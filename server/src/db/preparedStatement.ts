import type { Queryable } from './database.js';

/** Builds a statement once per `Queryable`. For hot paths: building costs more than executing. */
export function definePreparedStatement<Statement>(prepare: (database: Queryable) => Statement) {
  const statements = new WeakMap<Queryable, Statement>();
  return (database: Queryable): Statement => {
    const statement = statements.get(database) ?? prepare(database);
    statements.set(database, statement);
    return statement;
  };
}
