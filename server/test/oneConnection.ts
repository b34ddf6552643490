// The embedded database has one connection, so a write that asks for a second waits for ever.
// PostgreSQL would hand one out. This makes the same mistake fail there, at once and by name.
import { AsyncLocalStorage } from 'node:async_hooks';
import { TransactionBuilder } from 'kysely';
import pg from 'pg';

/** Work that a transaction started can outlive it, and may then connect. */
const transactions = new AsyncLocalStorage<{ isOpen: boolean }>();

const { execute } = TransactionBuilder.prototype;
TransactionBuilder.prototype.execute = function (work) {
  return execute.call(this, async (db) => {
    const transaction = { isOpen: true };
    try {
      return await transactions.run(transaction, work, db);
    } finally {
      transaction.isOpen = false;
    }
  });
};

const { connect } = pg.Pool.prototype;
pg.Pool.prototype.connect = function (...args) {
  if (transactions.getStore()?.isOpen)
    throw new Error(
      'A transaction asked for a second connection, which hangs the embedded database. Use the handle that the transaction was given.',
    );
  return connect.apply(this, args);
};
