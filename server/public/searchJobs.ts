import { CATALOGUE, plainDate, uuid } from '@pestwatch/contract';
import type { Page, PublicJob, SearchQuery } from '@pestwatch/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { requireKnownTypes } from '../catalogue/requireKnownTypes';
import { readCursor, toPage } from '../http/paging';
import { eraCellOf, eraOf, placeOfPoint } from '../map/cells';
import { areaKeyOf } from '../map/levels';
import { packRanges } from '../map/ranges';
import type { KeyRange } from '../map/ranges';
import type { Services } from '../services';
import {
  haversineOfKm,
  haversineWithin,
  kmOfHaversine,
} from '../map/haversine';
import { toPublicJob } from './publicJob';
import { centreAt, ringRanges } from './ring';
import { ringQueryFor } from './ringQuery';
import { widenRings } from './widenRings';

const cursorKey = z.tuple([z.number().min(0).max(1), plainDate, uuid]);

/** A longer period takes in most jobs anyway, so it reads the index that has no eras. */
const MAX_DAYS_BY_ERA = 366;

/** A search starts from the density that the last one like it met within the same 9 km, or else the same 140 km. */
const HINT_LEVELS = [4, 8];
const HINTS = 20_000;
const DEFAULT_DENSITY = 50 / haversineOfKm(2);

interface Period {
  since: string;
  eras?: number[];
}

function periodOf({ days, lng }: SearchQuery, now: Date): Period {
  if (days === undefined) return { since: '' };
  // Job dates are local. The searched place's sun time tells its day, to within an hour or two of midnight.
  const since = new Date(now.getTime() + (lng / 360 - days) * millisecondsInDay)
    .toISOString()
    .slice(0, 10);
  if (days > MAX_DAYS_BY_ERA) return { since };
  const first = eraOf(Date.parse(since));
  // East of Greenwich, today can be tomorrow.
  const last = eraOf(now.getTime() + millisecondsInDay);
  const eras = Array.from({ length: last - first + 1 }, (_, n) => first + n);
  return { since, eras };
}

function inEras(ranges: KeyRange[], eras: number[]): KeyRange[] {
  return eras.flatMap(era =>
    ranges.map(
      ([first, last]) => [eraCellOf(era, first), eraCellOf(era, last)] as const,
    ),
  );
}

export function jobSearch({
  db,
  clock,
}: Services): (query: SearchQuery) => Promise<Page<PublicJob>> {
  const densities = new LRUCache<string, number>({ max: HINTS });

  return async query => {
    requireKnownTypes('type', query.type);
    const [haversine, jobDate, id] = readCursor(query.cursor, cursorKey) ?? [
      -1,
      '',
      '',
    ];
    const types = CATALOGUE.types
      .map(type => type.id)
      .filter(type => query.type === undefined || type === query.type);
    const radius = haversineWithin(query.radiusKm);
    if (haversine > radius) return { items: [], nextCursor: null };

    const { since, eras } = periodOf(query, clock());
    const ringQuery = ringQueryFor(types, eras ? 'eraCell' : 'cell');
    const centre = centreAt(query);
    const place = placeOfPoint(query);
    const hints = HINT_LEVELS.map(
      level =>
        `${level} ${areaKeyOf(place, level)} ${query.type} ${query.days}`,
    );

    const { rows, density } = await widenRings({
      after: { haversine, jobDate, id },
      radius,
      wanted: query.limit + 1,
      density:
        hints.map(hint => densities.get(hint)).find(Boolean) ?? DEFAULT_DENSITY,
      readRing(after, outer, limit, cap) {
        const cells = ringRanges(
          query,
          kmOfHaversine(after.haversine),
          kmOfHaversine(outer),
        );
        const ranges = packRanges(eras ? inEras(cells, eras) : cells);
        return ringQuery(db, {
          ...centre,
          ...after,
          outer,
          ranges,
          since,
          cap,
          limit,
        });
      },
    });
    for (const hint of hints) densities.set(hint, density);

    const page = toPage(rows, query.limit, row => [
      row.haversine,
      row.jobDate,
      row.id,
    ]);
    return { ...page, items: page.items.map(toPublicJob) };
  };
}
