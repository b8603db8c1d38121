import { z } from 'zod';
import { freeText, latitude, longitude, requiredText, uuid } from './fields';
import { catalogueId } from './jobs';
import { LIMITS } from './limits';

export const ALARM_RADII_KM = [0.5, 1, 2, 5, 10] as const;

export const propertyFields = z.object({
  label: requiredText(LIMITS.nameChars, 'Name the property, such as Home.'),
  address: freeText(LIMITS.addressChars).optional(),
  lat: latitude,
  lng: longitude,
  radiusKm: z.literal(ALARM_RADII_KM, 'The radius is 0.5, 1, 2, 5 or 10 km.'),
  types: z
    .array(catalogueId, 'Choose the pest types.')
    .min(1, 'Choose at least one pest type.')
    .max(50),
  alarmOn: z.boolean('The alarm is on or off.'),
});
export type PropertyFields = z.infer<typeof propertyFields>;

/** With the device's own `id`, a repeat makes no second property. */
export const propertyInput = propertyFields.extend({ id: uuid.optional() });
export type PropertyInput = z.infer<typeof propertyInput>;

export const property = z.object({
  id: z.string(),
  userId: z.string(),
  label: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusKm: propertyFields.shape.radiusKm,
  types: z.array(z.string()),
  alarmOn: z.boolean(),
});
export type Property = z.infer<typeof property>;

/** What "Recent nearby activity" covers. */
export const NEARBY = { jobs: 5, days: 90, leastRadiusKm: 2 } as const;

export const nearbyRadiusKm = ({ radiusKm }: { radiusKm: number }): number =>
  Math.max(radiusKm, NEARBY.leastRadiusKm);
