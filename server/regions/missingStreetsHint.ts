import type { Db } from '../db/database';
import type { Settings } from '../settings';
import { listRegions } from './storedRegions';

/** What `serve` says when its map or its address box has no streets. */
export async function missingStreetsHint(
  db: Db,
  { mapTiles }: Settings,
): Promise<string | undefined> {
  if ((await listRegions(db)).some(region => region.addedAt)) return;
  if (!mapTiles) {
    return 'The map has no streets. Add them with: pestwatch add-region "YOUR TOWN" --km 20 --from PROTOMAPS_URL_OR_FILE';
  }
  if (await db.selectFrom('streets').select('id').limit(1).executeTakeFirst()) {
    return;
  }
  return `Streets are drawn, but are not found when typed. Add them with: pestwatch add-region --from ${mapTiles}`;
}
