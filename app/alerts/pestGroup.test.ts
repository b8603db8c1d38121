import { CATALOGUE } from '@pestwatch/contract';
import { pestGroup } from './pestGroup';

const [general, termite] = CATALOGUE.types;

test.each([
  ['cockroaches', 'cockroach'],
  ['rodents', 'rodent'],
  ['spiders', 'spider'],
  ['wasps', 'wasp'],
  ['fire ants', 'fireAnt'],
  ['bed bugs', 'bedBug'],
  ['stink bugs', 'general'],
])('every species that is found by "%s" gets the %s advice', (alias, group) => {
  const groups = general!.species
    .filter(species => species.aliases.includes(alias))
    .map(({ id }) => pestGroup({ type: 'general', species: id }));
  expect([...new Set(groups)]).toEqual([group]);
});

test('every termite report gets the termite advice, identified or not', () => {
  for (const { id } of termite!.species)
    expect(pestGroup({ type: 'termite', species: id })).toBe('termite');
});
