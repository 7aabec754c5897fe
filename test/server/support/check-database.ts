import { createTemporaryDatabase } from '../../../scripts/server/temporary-database';

/** Jest's global setup: without PostgreSQL the run ends with one message, not with one for each test. */
export default async function checkDatabase() {
  await (await createTemporaryDatabase()).drop();
}
