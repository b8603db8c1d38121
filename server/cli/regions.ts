import { type MapBounds, mapQuery, queryNumber } from '@pestwatch/contract';
import { z } from 'zod';
import type { RegionRow } from '../db/schema/addresses';
import { OperatorError } from '../operatorError';
import { addRegion } from '../regions/addRegion';
import { openBasemap } from '../regions/basemap';
import { openRangeSource } from '../regions/rangeSource';
import {
  areaAround,
  areaOfBox,
  coveredPart,
  type RegionArea,
} from '../regions/regionArea';
import { listRegions, removeRegion } from '../regions/storedRegions';
import { checked } from './checked';
import { progressBar } from './progressBar';
import { withDatabase } from './withDatabase';

export interface RegionOptions {
  from: string;
  km?: string;
  bbox?: string;
}

const DEFAULT_KM = '20';
const kmMessage = 'give a number above 0, up to 200.';
const kmRule = queryNumber(
  z.number(kmMessage).positive(kmMessage).max(200, kmMessage),
);

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;
const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
const boxOf = ({ west, south, east, north }: MapBounds): string =>
  [west, south, east, north].map(degrees => degrees.toFixed(3)).join();

/** Undefined asks for all that the source covers. */
function chosenArea(
  place: string,
  { km, bbox }: RegionOptions,
): RegionArea | undefined {
  if (place ? bbox !== undefined : km !== undefined) {
    throw new OperatorError('Give either a place with --km, or --bbox.');
  }
  if (place) {
    const typedKm = (km ?? DEFAULT_KM).replace(/\s*km$/i, '');
    return areaAround(place, checked('--km', kmRule, typedKm));
  }
  return bbox === undefined
    ? undefined
    : areaOfBox(checked('--bbox', mapQuery.shape.bounds, bbox));
}

export async function add(
  place: string,
  options: RegionOptions,
): Promise<void> {
  const chosen = chosenArea(place, options);
  await withDatabase(async database => {
    const basemap = await openBasemap(await openRangeSource(options.from));
    const area = coveredPart(chosen ?? areaOfBox(basemap.bounds), basemap);
    const fetching = progressBar();
    const indexing = progressBar();
    const added = await addRegion(database, basemap, area, {
      planned({ bytes, requests, storedBytes }) {
        const resumed = storedBytes
          ? `, after the ${megabytes(storedBytes)} that an earlier run stored`
          : '';
        console.log(
          `Fetching ${megabytes(bytes)} in ${counted(requests, 'request')} for ${area.name} (${boxOf(area)})${resumed}.`,
        );
        fetching.start(bytes, 0, { note: 'fetching' });
      },
      fetched: bytes => fetching.increment(bytes),
      indexed(done, total) {
        fetching.stop();
        if (indexing.isActive) indexing.update(done);
        else indexing.start(total, done, { note: 'reading streets' });
      },
    }).finally(() => [fetching, indexing].forEach(bar => bar.stop()));
    console.log(
      `Added ${area.name}, with ${counted(added.streetNames, 'street name')} and ${counted(added.houseNumbers, 'house number')}. A running server uses it at once.`,
    );
  });
}

const lineOf = (region: RegionRow): string =>
  [
    region.id,
    region.name,
    boxOf(region),
    megabytes(region.bytes),
    region.addedAt
      ? `added ${region.addedAt.slice(0, 10)}`
      : 'unfinished: add it again, or remove it',
  ].join('  ');

export async function list(): Promise<void> {
  const regions = await withDatabase(({ db }) => listRegions(db));
  console.log(
    regions.map(lineOf).join('\n') ||
      'There are no regions. Add one with pestwatch add-region.',
  );
}

export async function remove(typed: string): Promise<void> {
  await withDatabase(async database => {
    const wanted = `${typed.trim()} `.toLowerCase();
    const [region, another] = (await listRegions(database.db)).filter(
      ({ id, name }) =>
        `${id} ` === wanted ||
        `${name.replaceAll(',', '')} `
          .toLowerCase()
          .startsWith(wanted.replaceAll(',', '')),
    );
    if (!region || another) {
      throw new OperatorError(
        `${region ? 'More than one' : 'No'} region is called "${typed}". Give its number from pestwatch list-regions.`,
      );
    }
    await removeRegion(database, region.id);
    console.log(`Removed ${region.name} (${boxOf(region)}).`);
  });
}
