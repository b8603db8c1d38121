import { distanceKm, type Point, withinKm } from '@pestwatch/contract';
import { nameKey, titleCase } from '../../server/places/words';
import { type PostalRow, readPostalRows } from './postalRows';
import type { SourceLocality } from './sourceLocality';

/** Entries of one name and state that lie closer than this are one locality. */
const SAME_PLACE_KM = 25;
const STRAY_KM = 250;

/** From the Cocos Islands to Norfolk Island. */
const isInAustralia = ({ lat, lng }: Point): boolean =>
  lat < -9 && lat > -55 && lng > 96 && lng < 169;

function groupBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

const identityOf = ({ name, state }: { name: string; state: string }): string =>
  `${nameKey(name)} ${state}`;

const kmToNearest = (from: Point, points: Point[]): number =>
  Math.min(...points.map(point => distanceKm(from, point)));

/**
 * The GeoNames town that a row stands for. The row's own point is sometimes a namesake's or a street's,
 * so a town also counts when it lies among the other localities of the row's postcode.
 */
function townFor(
  row: PostalRow,
  namesakes: SourceLocality[],
  postcodeRows: PostalRow[],
): SourceLocality | undefined {
  const others = postcodeRows.filter(other => other.name !== row.name);
  const ownKm = kmToNearest(row, others);
  return namesakes
    .toSorted((a, b) => distanceKm(row, a) - distanceKm(row, b))
    .find(
      town =>
        withinKm(row, town, SAME_PLACE_KM) ||
        kmToNearest(town, others) < Math.max(ownKm, SAME_PLACE_KM),
    );
}

/** A point far from a postcode whose other localities lie together is a namesake's, some of them overseas. */
function withinItsPostcode(
  row: PostalRow,
  postcodeRows: PostalRow[],
): PostalRow {
  const others = postcodeRows
    .filter(other => other.name !== row.name)
    .sort((a, b) => a.lat - b.lat);
  const middle = others[others.length >> 1];
  if (!middle || kmToNearest(row, others) < STRAY_KM) return row;
  const together = others.filter(other => withinKm(other, middle, STRAY_KM));
  return together.length >= Math.max(2, others.length / 2)
    ? { ...row, lat: middle.lat, lng: middle.lng, informal: true }
    : row;
}

/** Where the source did not know a name it gave a neighbour's point, which must keep the neighbour's name. */
function demoteBorrowedPoints(suburbs: SourceLocality[]): void {
  const byPoint = groupBy(suburbs, ({ lat, lng }) => `${lat} ${lng}`);
  for (const sharing of byPoint.values()) {
    sharing
      .filter(suburb => !suburb.informal)
      .sort((a, b) => a.name.length - b.name.length)
      .slice(1)
      .forEach(suburb => (suburb.informal = true));
  }
}

/** Names, states and postcodes come from the postal list; points and populations from GeoNames where it has them. */
export function mergeAustralia(towns: SourceLocality[]): SourceLocality[] {
  const sourceRows = readPostalRows();
  const sourceByPostcode = groupBy(sourceRows, row => row.postcode);
  const rows = sourceRows
    .map(row => withinItsPostcode(row, sourceByPostcode.get(row.postcode)!))
    .filter(isInAustralia);
  const townsByIdentity = groupBy(towns, identityOf);
  const rowsByPostcode = groupBy(rows, row => row.postcode);
  const unlisted = new Set(towns);
  const suburbs: SourceLocality[] = [];

  for (const [identity, namesakes] of groupBy(rows, identityOf)) {
    const merged: SourceLocality[] = [];
    namesakes.sort(
      (a, b) =>
        Number(a.boxesOnly) - Number(b.boxesOnly) ||
        Number(a.informal) - Number(b.informal) ||
        // A suburb's usual postcode is the one that its neighbours share.
        rowsByPostcode.get(b.postcode)!.length -
          rowsByPostcode.get(a.postcode)!.length,
    );
    for (const row of namesakes) {
      const town = townFor(
        row,
        townsByIdentity.get(identity) ?? [],
        rowsByPostcode.get(row.postcode) ?? [],
      );
      const { lat, lng } = town ?? row;
      const same =
        merged.find(other => withinKm(other, { lat, lng }, SAME_PLACE_KM)) ??
        (row.boxesOnly ? merged[0] : undefined);
      if (same) same.postcodes.push(row.postcode);
      else if (town || !row.boxesOnly) {
        if (town) unlisted.delete(town);
        merged.push({
          name: titleCase(row.name),
          aliases: [],
          country: 'AU',
          state: row.state,
          postcodes: [row.postcode],
          lat,
          lng,
          population: town?.population ?? 0,
          informal: row.informal && !town,
        });
      }
    }
    suburbs.push(...merged);
  }
  demoteBorrowedPoints(suburbs);

  // What the post does not deliver to, such as "Gold Coast", can still be searched for.
  const listed = groupBy(suburbs, identityOf);
  const extras = [...unlisted]
    .filter(
      town =>
        kmToNearest(town, listed.get(identityOf(town)) ?? []) > SAME_PLACE_KM,
    )
    .map(town => ({ ...town, informal: true }));
  return [...suburbs, ...extras];
}
