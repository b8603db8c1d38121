import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../../api/errors';

/** Puts the server's messages beside the form's fields, and returns whether any matched a field. */
export function showFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown,
): boolean {
  if (!(error instanceof ApiError)) return false;
  const values = form.getValues();
  const placed = Object.entries(error.fields).filter(
    ([path]) => (path.split('.')[0] ?? '') in values,
  );
  placed.forEach(([path, message], index) =>
    form.setError(
      path as FieldPath<Values>,
      { type: 'server', message },
      { shouldFocus: index === 0 },
    ),
  );
  return placed.length > 0;
}
