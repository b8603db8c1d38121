import { z } from 'zod';
import { business } from './business';
import {
  freeText,
  latitude,
  longitude,
  pageQuery,
  queryNumber,
  requiredText,
} from './fields';
import { catalogueId, severity } from './jobs';
import { LIMITS } from './limits';

export const SEARCH_PERIOD_DAYS = [30, 90, 365] as const;

/** All that anyone outside the business learns about a job. */
export const publicJob = z.object({
  id: z.string(),
  type: z.string(),
  species: z.string(),
  severity,
  jobDate: z.string(),
  gridLat: z.number(),
  gridLng: z.number(),
  suburb: z.string(),
  company: z.object({ id: z.string(), name: z.string(), closed: z.boolean() }),
});
export type PublicJob = z.infer<typeof publicJob>;

const radiusMessage = `The radius is above 0 and at most ${LIMITS.searchRadiusMaxKm} km.`;
const daysMessage = 'The period is a whole number of days from 1 to 3,650.';

const area = {
  lat: queryNumber(latitude),
  lng: queryNumber(longitude),
  radiusKm: queryNumber(
    z
      .number(radiusMessage)
      .positive(radiusMessage)
      .max(LIMITS.searchRadiusMaxKm, radiusMessage),
  ).default(5),
};

export const searchQuery = pageQuery.extend({
  ...area,
  type: catalogueId.optional(),
  days: queryNumber(
    z
      .number(daysMessage)
      .int(daysMessage)
      .min(1, daysMessage)
      .max(3650, daysMessage),
  ).optional(),
});
export type SearchQuery = z.infer<typeof searchQuery>;

export const companyQuery = z.object({
  ...area,
  lat: area.lat.optional(),
  lng: area.lng.optional(),
});
export type CompanyQuery = z.infer<typeof companyQuery>;

export const company = business
  .pick({
    id: true,
    name: true,
    licenceNo: true,
    phone: true,
    logoUrl: true,
    serviceRadiusKm: true,
  })
  .extend({
    closed: z.boolean(),
    /** Null when no point was given. */
    jobsNearby: z.number().nullable(),
  });
export type Company = z.infer<typeof company>;

export const hideInput = z.object({
  reason: requiredText(LIMITS.reasonChars, 'Tell the business why.'),
});

/** `hiddenReason` is the one that the editor saw. If it has changed since, the job stays hidden. */
export const showInput = z
  .object({ hiddenReason: freeText(LIMITS.reasonChars).optional() })
  .nullish();

export const hiddenJob = publicJob.extend({ hiddenReason: z.string() });
export type HiddenJob = z.infer<typeof hiddenJob>;
