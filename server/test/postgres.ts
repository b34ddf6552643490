import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const ADMIN_URL = process.env.TEST_DATABASE_URL;

/** The address of a new PostgreSQL database, empty or a copy. There is none where the tests run embedded. */
export async function newDatabase(templateUrl?: string) {
  if (!ADMIN_URL) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const template = templateUrl
    ? new URL(templateUrl).pathname.slice(1)
    : 'default';
  const admin = new pg.Client(ADMIN_URL);
  await admin.connect();
  await admin.query(`create database ${name} template ${template}`);
  await admin.end();
  return Object.assign(new URL(ADMIN_URL), { pathname: name }).href;
}
