import { CATALOGUE, catalogue } from '@pestwatch/contract';
import type { Routes } from '../http/routes';

export const catalogueRoutes: Routes = app => {
  app.get(
    '/catalogue',
    {
      schema: {
        summary: 'List the report types, with their species and fields',
        response: { 200: catalogue },
      },
    },
    async () => CATALOGUE,
  );
};
