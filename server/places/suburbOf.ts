import { gridPoint, type Point, withinKm } from '@pestwatch/contract';
import { gazetteer } from './gazetteer';
import { exactMentions } from './mentions';
import { weighMentions } from './weighMentions';
import { wordsOf } from './words';

const NAMED_SUBURB_KM = 10;

/**
 * The suburb that the public sees: the one that the address names if that is near, otherwise the nearest.
 * It is never typed text, and it depends on the point's cell alone, so it tells nothing more exact.
 */
export function suburbOf(address: string | null, point: Point): string {
  const cell = gridPoint(point);
  const words = wordsOf(address ?? '');
  const nearby = exactMentions(words).filter(({ id }) =>
    withinKm(cell, gazetteer().pointOf(id), NAMED_SUBURB_KM),
  );
  const [named] = weighMentions(words, nearby).sort((a, b) => b.fit - a.fit);
  return (named?.locality ?? gazetteer().nearest(cell)).name;
}
