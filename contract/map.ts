import { z } from 'zod';
import { latitude, longitude, queryNumber } from './fields';
import { catalogueId } from './jobs';

const boundsMessage = 'Give bounds as west,south,east,north.';
const zoomMessage = 'The zoom is a number from 0 to 22.';

/** West is greater than east when the view crosses 180°. */
const bounds = z
  .string(boundsMessage)
  .max(200, boundsMessage)
  .transform((text): unknown[] => text.split(','))
  .pipe(
    z.tuple(
      [
        queryNumber(longitude),
        queryNumber(latitude),
        queryNumber(longitude),
        queryNumber(latitude),
      ],
      boundsMessage,
    ),
  )
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, boundsMessage);
export type MapBounds = z.infer<typeof bounds>;

export const mapQuery = z.object({
  bounds,
  zoom: queryNumber(
    z.number(zoomMessage).min(0, zoomMessage).max(22, zoomMessage),
  ),
  type: catalogueId.optional(),
});
export type MapQuery = z.infer<typeof mapQuery>;

/** The jobs of one area. Areas shrink with the zoom, to a grid cell for the public and to one job for its business. */
export const mapArea = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
  byType: z.record(z.string(), z.number()),
  /** What the point is: a job's own, a cell's grid point, or the middle of several. */
  extent: z.enum(['job', 'cell', 'region']),
  jobId: z.string().nullable(),
});
export type MapArea = z.infer<typeof mapArea>;
