import { CATALOGUE, plainDate, uuid } from '@pestwatch/contract';
import type { Page, PublicJob, SearchQuery } from '@pestwatch/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { requireKnownTypes } from '../catalogue/requireKnownTypes';
import { readCursor, toPage } from '../http/paging';
import { datedCellOf, dateBucketOf, placeOfPoint } from '../map/cells';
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

/** A longer period takes in most jobs anyway, so it reads the index that has no date buckets. */
const MAX_DAYS_BY_BUCKET = 366;

/**
 * A search sizes its first ring by the density that the last one like it met within the same 9 km, or else 140 km.
 * Without these hints, a search among a million jobs takes 80% longer.
 */
const HINT_LEVELS = [4, 8];
const HINTS = 20_000;
const DEFAULT_DENSITY = 50 / haversineOfKm(2);

interface Period {
  since: string;
  buckets?: number[];
}

function periodOf({ days, lng }: SearchQuery, now: Date): Period {
  if (days === undefined) return { since: '' };
  // Job dates are local. The searched longitude gives the local time, to within an hour or two.
  const since = new Date(now.getTime() + (lng / 360 - days) * millisecondsInDay)
    .toISOString()
    .slice(0, 10);
  if (days > MAX_DAYS_BY_BUCKET) return { since };
  const first = dateBucketOf(Date.parse(since));
  // East of Greenwich, today can be tomorrow.
  const last = dateBucketOf(now.getTime() + millisecondsInDay);
  const buckets = Array.from({ length: last - first + 1 }, (_, n) => first + n);
  return { since, buckets };
}

function inBuckets(ranges: KeyRange[], buckets: number[]): KeyRange[] {
  return buckets.flatMap(bucket =>
    ranges.map(
      ([first, last]) =>
        [datedCellOf(bucket, first), datedCellOf(bucket, last)] as const,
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

    const { since, buckets } = periodOf(query, clock());
    const ringQuery = ringQueryFor(types, buckets ? 'eraCell' : 'cell');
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
        const ranges = packRanges(buckets ? inBuckets(cells, buckets) : cells);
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
