import { distanceKm, type Place, type Point } from '@pestwatch/contract';
import type { Db } from '../db/database';
import { gazetteer, labelOf } from './gazetteer';
import { importedHousesNear } from './streets/queries';
import { areaLabelOf } from './streets/streetPlaces';

/** Names a point by the street of an imported house beside it, or else by the street on the map, or else by its suburb. */
export async function placeAt(
  db: Db,
  point: Point,
  streetOnMap: string | undefined,
): Promise<Place> {
  const nearest = gazetteer().nearest(point);
  const [imported] = (await importedHousesNear(db, point)).sort(
    (a, b) => distanceKm(point, a) - distanceKm(point, b),
  );
  const street = imported?.name ?? streetOnMap;
  const area = imported?.city ? areaLabelOf(imported) : labelOf(nearest);
  const label = street ? `${street}, ${area}` : area;
  return {
    ...point,
    label,
    address: label,
    suburb: imported?.city || nearest.name,
    precision: street ? 'street' : 'suburb',
  };
}
