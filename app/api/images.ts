import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { api } from './client';

const KEEP_UNSEEN_MS = 120_000;

/** An image as a data URI. Fetching it here keeps the token out of URLs and a client's photos out of the image cache on disk. */
export function useServerImage(url: string): UseQueryResult<string> {
  return useQuery({
    queryKey: ['image', url],
    async queryFn({ signal }) {
      const { bytes, mime } = await api.download(url, { signal });
      return `data:${mime};base64,${fromByteArray(new Uint8Array(bytes))}`;
    },
    staleTime: Infinity,
    gcTime: KEEP_UNSEEN_MS,
  });
}
