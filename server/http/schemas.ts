import { z } from 'zod';

/** The reply schema of a 204. */
export const noContent = z.undefined().describe('Done');

/** The reply schema of a stream or buffer. */
export const fileReply = z
  .unknown()
  .meta({ description: 'The file', type: 'string', format: 'binary' });

/** Spread into the schema of a route that takes the multipart field `file`. */
export const fileUpload = { consumes: ['multipart/form-data'] };
