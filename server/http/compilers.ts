import fastJson from 'fast-json-stringify';
import type { Schema } from 'fast-json-stringify';
import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';
import { invalidInput } from './refusal';

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  input => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: invalidInput(error) } : { value: data };
  };

function buildSerializer(schema: z.ZodType): (reply: unknown) => string {
  const jsonSchema = z.toJSONSchema(schema, {
    // This dialect says `nullable`, where the others say `anyOf`, which runs a validator for every value.
    target: 'openapi-3.0',
    unrepresentable: 'any',
    override({ jsonSchema: node }) {
      const scalars = node.anyOf?.every(option =>
        ['string', 'number', 'boolean'].includes(String(option.type)),
      );
      if (scalars) delete node.anyOf;
    },
  });
  return fastJson(jsonSchema as Schema);
}

/** Writes only the fields that the schema declares. Each is compiled on first use, which keeps the start quick. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  let serialize: ((reply: unknown) => string) | undefined;
  return reply => (serialize ??= buildSerializer(schema))(reply);
};
