import {
  place,
  reverseGeocodeQuery,
  tileInfo,
  tileParams,
} from '@pestwatch/contract';
import type { Routes } from '../http/routes';
import { fileReply } from '../http/schemas';
import { placeAt } from '../places/placeAt';
import { bundledTiles } from './bundledTiles';
import { regionTiles } from './regionTiles';
import { streetAt } from './streetAt';
import { streetTiles } from './streetTiles';

export const tileRoutes: Routes = async (app, { db, settings }) => {
  const source = regionTiles(
    db,
    settings.mapTiles
      ? await streetTiles(settings.mapTiles, bundledTiles())
      : bundledTiles(),
  );

  app.get(
    '/geocode/reverse',
    {
      schema: {
        summary: 'Name the street and suburb at a point',
        querystring: reverseGeocodeQuery,
        response: { 200: place },
      },
    },
    async ({ query }) => placeAt(db, query, await streetAt(source, query)),
  );

  app.get(
    '/tiles',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Tell what the map covers',
        response: { 200: tileInfo },
      },
    },
    () => source.info(),
  );

  app.get(
    '/tiles/:z/:x/:y',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Get a vector tile',
        params: tileParams,
        response: { 200: fileReply },
      },
    },
    async (request, reply) => {
      const tile = await source.tile(request.params);
      return reply
        .type('application/vnd.mapbox-vector-tile')
        .header('content-encoding', 'gzip')
        .send(tile);
    },
  );
};
