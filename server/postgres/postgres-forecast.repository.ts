import { sql } from 'kysely';

import type { ForecastRepository } from '../repositories/forecast.repository';
import type { Database } from './database';

export const createPostgresForecastRepository = (database: Database): ForecastRepository => ({
  replaceRun: ({ issuedAtMs, isSample, grid, steps }) =>
    database.transaction().execute(async (transaction) => {
      // Makes parallel imports take turns. Readers are not blocked.
      await sql`LOCK TABLE forecast_runs IN EXCLUSIVE MODE`.execute(transaction);
      const storedRun = await transaction.selectFrom('forecast_runs').select('issued_at').executeTakeFirst();
      if (storedRun && storedRun.issued_at.getTime() > issuedAtMs) return false;

      await transaction.deleteFrom('forecast_runs').execute();
      const { id } = await transaction
        .insertInto('forecast_runs')
        .values({ issued_at: new Date(issuedAtMs), is_sample: isSample, grid: JSON.stringify(grid) })
        .returning('id')
        .executeTakeFirstOrThrow();
      for (const { validAtMs, percents } of steps) {
        await transaction
          .insertInto('forecast_steps')
          .values({ run_id: id, valid_at: new Date(validAtMs), percents })
          .execute();
      }
      return true;
    }),

  findRunId: async () =>
    (await database.selectFrom('forecast_runs').select('id').executeTakeFirst())?.id ?? null,

  // One statement reads one snapshot, so an import in progress cannot mix two runs.
  findRun: async () => {
    const rows = await database
      .selectFrom('forecast_runs')
      .innerJoin('forecast_steps', 'forecast_steps.run_id', 'forecast_runs.id')
      .selectAll()
      .orderBy('valid_at')
      .execute();
    if (!rows[0]) return null;
    const { id, issued_at: issuedAt, is_sample: isSample, grid } = rows[0];
    const steps = rows.map((row) => ({ validAtMs: row.valid_at.getTime(), percents: row.percents }));
    return { id, issuedAtMs: issuedAt.getTime(), isSample, grid, steps };
  },
});
