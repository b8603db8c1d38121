import type { PublicJob } from '@pestwatch/contract';

/** By the end of a species' id, so that one added to the catalogue joins its relatives. */
const GROUPS = {
  fireAnt: /^fire-ant$/,
  cockroach: /-cockroach$/,
  rodent: /-(rat|mouse)$/,
  spider: /-(spider|widow|recluse)$/,
  wasp: /(-wasp|yellowjacket)$/,
  bee: /-bee$/,
  bedBug: /^bed-bug$/,
  tick: /-tick$/,
  mosquito: /mosquito$/,
  possum: /-possum$/,
};

export type PestGroup = keyof typeof GROUPS | 'termite' | 'general';

/** Which advice a report gets. */
export function pestGroup({
  type,
  species,
}: Pick<PublicJob, 'type' | 'species'>): PestGroup {
  if (type === 'termite') return 'termite';
  const groups = Object.keys(GROUPS) as (keyof typeof GROUPS)[];
  return groups.find(group => GROUPS[group].test(species)) ?? 'general';
}
