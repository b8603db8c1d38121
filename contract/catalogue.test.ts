import { expect, test } from 'vitest';
import { CATALOGUE, searchSpecies } from './catalogue';

const everySpecies = CATALOGUE.types.flatMap(type => type.species);
const idsFor = (typed: string) =>
  searchSpecies(everySpecies, typed).map(species => species.id);

test.each(CATALOGUE.types)(
  '$name lists each species once, and ends with Not identified and Other',
  ({ species }) => {
    expect(new Set(species.map(entry => entry.id)).size).toBe(species.length);
    expect(species.slice(-2).map(entry => entry.name)).toEqual([
      'Not identified',
      'Other',
    ]);
  },
);

test('"White ants" finds termites, and no ant or white-tailed spider', () => {
  expect(idsFor(' White  ANTS')).toContain('coptotermes-acinaciformis');
  expect(idsFor('white ants')).not.toContain('argentine-ant');
  expect(idsFor('white ants')).not.toContain('white-tailed-spider');
});

test('a species is found by the start of its scientific name, or by a plural', () => {
  expect(idsFor('blatt germ')).toEqual(['german-cockroach']);
  expect(idsFor('redback spiders')).toEqual(['redback-spider']);
});
