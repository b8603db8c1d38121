export type AddressReading =
  { url: string } | { problem: 'malformed' | 'insecure' };

// Hermes' URL accepts almost anything, so the shape is spelled out.
const ADDRESS =
  /^(?:(https?):\/\/)?((?:[a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** Reads an address as people type or paste it: in any case, and with or without the scheme. */
export function readServerAddress(
  typed: string,
  requiresHttps: boolean,
): AddressReading {
  const [, scheme = 'https', host, path = ''] =
    ADDRESS.exec(typed.trim()) ?? [];
  if (!host) return { problem: 'malformed' };
  if (requiresHttps && scheme.toLowerCase() !== 'https')
    return { problem: 'insecure' };
  return {
    url:
      `${scheme}://${host}`.toLowerCase() +
      path.replace(/\/(api\/v1|sign-in)$/, ''),
  };
}
