import type { ErrorCode } from '@pestwatch/contract';
import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError, isUnreachable } from '../../api/errors';
import { showFieldErrors } from './showFieldErrors';

export interface Submission {
  submit: () => void;
  busy: boolean;
  attempt: number;
  /** Props for an `ErrorNotice`: a failure that belongs to no field. */
  failure: { error: unknown; onRetry?: () => void };
}

/** Validates, sends once however often it is pressed, and shows a server error beside its field if it has one. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => Promise<unknown>,
  fieldByCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
): Submission {
  const [error, setError] = useState<unknown>(null);
  const sending = useRef(false);

  function report(failure: unknown): void {
    const field =
      failure instanceof ApiError && fieldByCode[failure.code as ErrorCode];
    if (field)
      form.setError(field, { message: failure.message }, { shouldFocus: true });
    else if (!showFieldErrors(form, failure)) setError(failure);
  }

  async function submit(): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setError(null);
    await form.handleSubmit(send)().catch(report);
    sending.current = false;
  }

  return {
    submit,
    attempt: form.formState.submitCount,
    busy: form.formState.isSubmitting,
    failure: { error, onRetry: isUnreachable(error) ? submit : undefined },
  };
}
