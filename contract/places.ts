import { z } from 'zod';
import { latitude, longitude, queryNumber, requiredText } from './fields';
import { LIMITS } from './limits';

/** With `lat` and `lng`, equal matches come nearest first. */
export const geocodeQuery = z.object({
  q: requiredText(LIMITS.addressChars, 'Type an address or suburb.'),
  lat: queryNumber(latitude).optional(),
  lng: queryNumber(longitude).optional(),
});
export type GeocodeQuery = z.infer<typeof geocodeQuery>;

export const place = z.object({
  label: z.string(),
  suburb: z.string(),
  lat: z.number(),
  lng: z.number(),
  precision: z.enum(['address', 'street', 'suburb']),
});
export type Place = z.infer<typeof place>;
