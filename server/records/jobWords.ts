import { CATALOGUE, allSpecies, findReportType } from '@pestwatch/contract';
import type { DetailField, Job } from '@pestwatch/contract';

export const SPECIES = new Map(
  allSpecies(CATALOGUE).map(species => [species.id, species]),
);

export const capitalised = (word: string): string =>
  word.charAt(0).toUpperCase() + word.slice(1);

export const typeName = ({ type }: Job): string =>
  findReportType(CATALOGUE, type)?.name ?? type ?? '';

export function speciesName(job: Job, id: string): string {
  const ownName = id === 'other' && job.otherSpecies.trim();
  return ownName || (SPECIES.get(id)?.name ?? id);
}

export function finding(job: Job): string {
  if (job.nothingFound) return 'Nothing found';
  return job.species ? speciesName(job, job.species) : '';
}

export function detailText(job: Job, field: DetailField): string {
  const value = job.details[field.id] ?? '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  const chosen = field.options.find(option => option.id === value);
  return field.kind === 'choice' && chosen ? chosen.label : value;
}
