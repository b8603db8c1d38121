import type { Point } from '@pestwatch/contract';

/** To about a metre, in the form that map apps take when it is pasted. */
export function pointLabel({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
