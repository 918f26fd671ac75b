// Fails when the migrations and the server's models describe different schemas.
import {
  createDatabase,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from './database';
import { checkServerPackages, runAlembic } from './python';

async function checkMigrations(): Promise<void> {
  checkServerPackages();
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabase(databaseUrl);
  try {
    await runAlembic(databaseUrl, ['upgrade', 'head']);
    process.stdout.write(await runAlembic(databaseUrl, ['check']));
  } finally {
    await dropDatabase(databaseUrl);
  }
}

checkMigrations().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
