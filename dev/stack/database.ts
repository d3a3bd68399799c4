import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Returns the address of databaseName where psql would look: the local socket, else localhost. */
export function getDefaultDatabaseUrl(databaseName: string): string {
  const host =
    SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.5432`)) ?? 'localhost';
  return `postgres:///${databaseName}?${new URLSearchParams({ host, user: userInfo().username })}`;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the address of a database for this process alone, on the server of TEST_DATABASE_URL. */
export function getTemporaryDatabaseUrl(): string {
  const maintenanceUrl = process.env.TEST_DATABASE_URL ?? getDefaultDatabaseUrl('postgres');
  return replaceDatabaseName(maintenanceUrl, `groundtrack_test_${process.pid}`);
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs sql in the maintenance database of the same server, and returns its row count. */
async function runStatement(
  databaseUrl: string,
  sql: string,
  values: string[] = [],
): Promise<number> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL (for tests, TEST_DATABASE_URL).`,
    );
  }
  try {
    return (await client.query(sql, values)).rows.length;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rowCount = await runStatement(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rowCount === 0) await runStatement(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runStatement(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
