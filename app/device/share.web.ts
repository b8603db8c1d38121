import type { ShareResult } from './types';

/** Many desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(message: string): Promise<ShareResult> {
  try {
    if (typeof navigator.share === 'function') {
      await navigator.share({ text: message });
      return 'shared';
    }
    await navigator.clipboard.writeText(message);
    return 'copied';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError'
      ? 'cancelled'
      : 'failed';
  }
}
