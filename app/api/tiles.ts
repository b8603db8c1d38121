import type { TileAddress, TileInfo } from '@pestwatch/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { readTile, writeTile } from '../device/tileCache';
import { api } from './client';

/** A region that the operator adds reaches an open map within this time. */
const REFRESH_MS = 60_000;

export function useTileInfo(): UseQueryResult<TileInfo> {
  return useQuery({
    queryKey: ['tiles'],
    queryFn: ({ signal }) => api.get<TileInfo>('/tiles', { signal }),
    staleTime: 0,
    refetchInterval: REFRESH_MS,
    meta: { persist: true },
  });
}

/** A tile in base64, from this device if it was seen before. Null when it cannot be had. */
export async function loadTile(
  { version }: TileInfo,
  { z, x, y }: TileAddress,
): Promise<string | null> {
  const key = `${version}-${z}-${x}-${y}`;
  const kept = await readTile(key);
  if (kept !== undefined) return kept;
  const reply = await api.download(`/tiles/${z}/${x}/${y}`).catch(() => null);
  if (!reply) return null;
  const base64 = fromByteArray(new Uint8Array(reply.bytes));
  void writeTile(key, base64);
  return base64;
}
