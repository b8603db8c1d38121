import { z } from 'zod';

const count = z.number();

/** What `bySpecies` has in place of a species. */
export const NO_SPECIES = {
  nothingFound: 'nothing-found',
  notRecorded: 'not-recorded',
} as const;

/** What `topSuburbs` ends with, for the jobs that its ten suburbs do not cover. */
export const NO_TOP_SUBURB = {
  others: 'Other suburbs',
  notRecorded: 'Not recorded',
} as const;

/** Published and archived jobs, by job date. Each breakdown adds up to the twelve months, largest first. */
export const stats = z.object({
  thisMonth: count,
  lastMonth: count,
  growthPercent: z.number().nullable(),
  months: z.array(z.object({ month: z.string(), count })),
  byType: z.array(z.object({ type: z.string(), count })),
  bySpecies: z.array(
    z.object({ type: z.string(), species: z.string(), count }),
  ),
  byInspector: z.array(
    z.object({
      inspectorId: z.string().nullable(),
      name: z.string().nullable(),
      count,
    }),
  ),
  averageSeverity: z.number().nullable(),
  topSuburbs: z.array(z.object({ suburb: z.string(), count })),
});
export type Stats = z.infer<typeof stats>;
