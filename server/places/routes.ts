import { geocodeQuery, pageOf, place } from '@pestwatch/contract';
import type { Routes } from '../http/routes';
import { geocode } from './geocode';

export const placeRoutes: Routes = app => {
  app.get(
    '/geocode',
    {
      schema: {
        summary: 'Find the places that an address or suburb could mean',
        querystring: geocodeQuery,
        response: { 200: pageOf(place) },
      },
    },
    async ({ query: { q, lat, lng } }) => {
      const near =
        lat === undefined || lng === undefined ? undefined : { lat, lng };
      return { items: geocode(q, near), nextCursor: null };
    },
  );
};
