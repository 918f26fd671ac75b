import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { SetupError } from './SetupError';

const DEFAULT_DATABASE_URL = 'postgresql://localhost:5432/nitida_dev';

/** DATABASE_URL or its default, with `databaseName` in place of its own if given. */
export function getDatabaseUrl(databaseName?: string): string {
  const value = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(value)) {
    throw new SetupError(
      'DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST:PORT/NAME.',
    );
  }
  const url = new URL(value);
  // pg takes its default user from $USER, which containers often leave unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName ?? url.pathname;
  return url.href;
}

export function createTemporaryDatabaseUrl(): string {
  return getDatabaseUrl(`nitida_test_${randomBytes(6).toString('hex')}`);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenance(
  databaseUrl: string,
  operation: (client: Client) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  url.pathname = 'postgres';
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: 15_000,
  });
  try {
    await client.connect();
    await operation(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL at ${url.host} as "${url.username}" (${message || code}). Start it, or set DATABASE_URL to a role that may create databases.`,
    );
  } finally {
    await client.end();
  }
}

/** Does nothing when the database exists. */
export function createDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runMaintenance(databaseUrl, async client => {
    const { rowCount } = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenance(databaseUrl, client =>
    client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}
