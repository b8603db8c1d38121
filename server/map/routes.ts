import { mapArea, mapQuery, pageOf } from '@pestwatch/contract';
import { requireKnownTypes } from '../catalogue/requireKnownTypes';
import { memberOf } from '../http/access';
import type { Routes } from '../http/routes';
import { PUBLIC_SCOPE } from './areaCounts';
import { readBusinessMap } from './businessMap';
import { levelFor } from './levels';
import { readAreas, toMapArea } from './readAreas';

export const mapRoutes: Routes = (app, { db }) => {
  const shape = { querystring: mapQuery, response: { 200: pageOf(mapArea) } };

  app.get(
    '/public/map',
    { schema: { summary: 'Count published jobs by area', ...shape } },
    async ({ query }) => {
      requireKnownTypes('type', query.type);
      const level = levelFor(query.bounds, query.zoom);
      const areas = await readAreas(db, PUBLIC_SCOPE, level, query);
      return { items: areas.map(toMapArea), nextCursor: null };
    },
  );

  app.get(
    '/jobs/map',
    {
      config: { access: 'member' },
      schema: {
        summary: "Map the business's own jobs, without drafts",
        ...shape,
      },
    },
    async request => {
      requireKnownTypes('type', request.query.type);
      const { businessId } = memberOf(request);
      const items = await readBusinessMap(db, businessId, request.query);
      return { items, nextCursor: null };
    },
  );
};
