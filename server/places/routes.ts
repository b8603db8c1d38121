import { geocodeQuery, pageOf, place } from '@pestwatch/contract';
import { pageWithin } from '../http/paging';
import type { Routes } from '../http/routes';
import { gazetteer } from './gazetteer';
import { geocode } from './geocode';
import { ownPlaces } from './ownPlaces';

export const placeRoutes: Routes = (app, { db }) => {
  // Loaded now, so that no request waits for it.
  gazetteer();

  app.get(
    '/geocode',
    {
      schema: {
        summary: 'Find the places that an address or suburb could mean',
        querystring: geocodeQuery,
        response: { 200: pageOf(place) },
      },
    },
    async ({ caller, query: { q, lat, lng, ...page } }) => {
      const near =
        lat === undefined || lng === undefined
          ? await ownPlaces(db, caller)
          : [{ lat, lng }];
      return pageWithin(await geocode(db, q, near), page);
    },
  );
};
