import type { ErrorCode } from '@pestwatch/contract';
import { hasCode, isUnreachable } from './errors';

interface OneTimeWrite<Input> {
  write(input: Input): Promise<void>;
  /** What the server says to a second try when the first went through. */
  repeatCodes: ErrorCode[];
  /** Succeeds only if the write has been done. */
  confirm(input: Input): Promise<void>;
}

/** Makes Retry safe for a write that works once: after a lost reply, a refusal may only mean that it is done. */
export function repeatable<Input>({
  write,
  repeatCodes,
  confirm,
}: OneTimeWrite<Input>): (input: Input) => Promise<void> {
  let unanswered = false;
  return async input => {
    try {
      await write(input);
    } catch (error) {
      unanswered ||= isUnreachable(error);
      if (!unanswered || !hasCode(error, ...repeatCodes)) throw error;
      await confirm(input).catch(failure => {
        throw isUnreachable(failure) ? failure : error;
      });
    }
    unanswered = false;
  };
}
