import type { z } from 'zod';
import { OperatorError } from '../operatorError';

/** Holds an argument to the rule that the API has for it. */
export function checked<Value>(
  label: string,
  rule: z.ZodType<Value>,
  input: string,
): Value {
  const { data, error } = rule.safeParse(input);
  if (error) throw new OperatorError(`${label}: ${error.issues[0]?.message}`);
  return data;
}
