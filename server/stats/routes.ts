import { stats } from '@pestwatch/contract';
import { memberOf } from '../http/access';
import type { Routes } from '../http/routes';
import { readStats } from './readStats';

export const statsRoutes: Routes = (app, { db, clock }) => {
  app.get(
    '/stats',
    {
      config: { access: 'member' },
      schema: {
        summary: "Count the business's jobs of the last twelve months",
        response: { 200: stats },
      },
    },
    request => readStats(db, memberOf(request), clock()),
  );
};
