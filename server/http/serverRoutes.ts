import { sql } from 'kysely';
import { z } from 'zod';
import type { Routes } from './routes';

export const serverRoutes: Routes = (app, { db }) => {
  app.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1 from migrations limit 1`.execute(db);
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/openapi.json',
    {
      config: { access: 'anyone' },
      schema: { summary: 'This document', response: { 200: z.unknown() } },
    },
    async () => app.swagger(),
  );
};
