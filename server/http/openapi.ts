import swagger from '@fastify/swagger';
import { errorReply } from '@pestwatch/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../package.json';

const fileForm = z.object({ file: z.string().meta({ format: 'binary' }) });

/** Collects every later route's schemas, and adds what they all share: sign-in and the shape of a refusal. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'PestWatch', version },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform(document) {
      const { schema = {}, route } = document;
      const { access = 'user' } = route.config ?? {};
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          description: `Who: ${access}.`,
          security: access === 'anyone' ? [] : [{ session: [] }],
          body: schema.consumes ? fileForm : schema.body,
          response: {
            ...(schema.response as object),
            default: errorReply.describe('A refusal'),
          },
        },
      });
    },
  });
}
