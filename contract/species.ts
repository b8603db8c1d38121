import type { Species } from './catalogue';

type Row = [
  id: string,
  name: string,
  scientificName: string,
  ...aliases: string[],
];

function speciesList(rows: Row[], sharedAliases: string[] = []): Species[] {
  return [
    ...rows.map(([id, name, scientificName, ...aliases]) => ({
      id,
      name,
      scientificName,
      aliases: [...aliases, ...sharedAliases],
    })),
    {
      id: 'not-identified',
      name: 'Not identified',
      scientificName: null,
      aliases: ['unknown', ...sharedAliases],
    },
    { id: 'other', name: 'Other', scientificName: null, aliases: [] },
  ];
}

// Jobs store these ids, so an id is never renamed or removed. Australia comes first, then the US.
// prettier-ignore
export const TERMITE_SPECIES = speciesList([
  ['coptotermes-acinaciformis', 'Subterranean termite', 'Coptotermes acinaciformis', 'coptos'],
  ['coptotermes-frenchi', 'French’s termite', 'Coptotermes frenchi', 'coptos'],
  ['coptotermes-lacteus', 'Milk termite', 'Coptotermes lacteus', 'coptos'],
  ['schedorhinotermes', 'Schedorhinotermes termite', 'Schedorhinotermes intermedius', 'schedos'],
  ['nasutitermes-exitiosus', 'Gluegun termite', 'Nasutitermes exitiosus', 'nasutes'],
  ['nasutitermes-walkeri', 'Tree termite', 'Nasutitermes walkeri', 'nasutes'],
  ['mastotermes-darwiniensis', 'Giant northern termite', 'Mastotermes darwiniensis', 'mastos'],
  ['heterotermes-ferox', 'Heterotermes termite', 'Heterotermes ferox'],
  ['microcerotermes', 'Microcerotermes termite', 'Microcerotermes spp.'],
  ['porotermes-adamsoni', 'Dampwood termite', 'Porotermes adamsoni'],
  ['cryptotermes-brevis', 'West Indian drywood termite', 'Cryptotermes brevis'],
  ['reticulitermes-flavipes', 'Eastern subterranean termite', 'Reticulitermes flavipes'],
  ['reticulitermes-hesperus', 'Western subterranean termite', 'Reticulitermes hesperus'],
  ['coptotermes-formosanus', 'Formosan termite', 'Coptotermes formosanus'],
  ['incisitermes-minor', 'Western drywood termite', 'Incisitermes minor'],
], ['white ants', 'termites']);

// prettier-ignore
export const GENERAL_SPECIES = speciesList([
  ['german-cockroach', 'German cockroach', 'Blattella germanica', 'roaches', 'cockroaches'],
  ['american-cockroach', 'American cockroach', 'Periplaneta americana', 'roaches', 'cockroaches'],
  ['australian-cockroach', 'Australian cockroach', 'Periplaneta australasiae', 'roaches', 'cockroaches'],
  ['smoky-brown-cockroach', 'Smoky brown cockroach', 'Periplaneta fuliginosa', 'smokybrown roaches', 'cockroaches'],
  ['roof-rat', 'Roof rat', 'Rattus rattus', 'black rats', 'rodents'],
  ['norway-rat', 'Norway rat', 'Rattus norvegicus', 'brown rats', 'rodents'],
  ['house-mouse', 'House mouse', 'Mus musculus', 'mice', 'rodents'],
  ['black-house-ant', 'Black house ant', 'Ochetellus glaber', 'ants'],
  ['coastal-brown-ant', 'Coastal brown ant', 'Pheidole megacephala', 'big-headed ants'],
  ['argentine-ant', 'Argentine ant', 'Linepithema humile', 'ants'],
  ['green-head-ant', 'Green-head ant', 'Rhytidoponera metallica', 'greenhead ants', 'green ants'],
  ['fire-ant', 'Red imported fire ant', 'Solenopsis invicta', 'fire ants'],
  ['redback-spider', 'Redback spider', 'Latrodectus hasselti', 'spiders'],
  ['white-tailed-spider', 'White-tailed spider', 'Lampona cylindrata', 'spiders'],
  ['funnel-web-spider', 'Sydney funnel-web spider', 'Atrax robustus', 'spiders'],
  ['huntsman-spider', 'Huntsman spider', 'Sparassidae', 'spiders', 'huntsmen'],
  ['black-house-spider', 'Black house spider', 'Badumna insignis', 'window spiders'],
  ['bed-bug', 'Bed bug', 'Cimex lectularius', 'bedbugs', 'bed bugs'],
  ['cat-flea', 'Cat flea', 'Ctenocephalides felis', 'fleas'],
  ['paralysis-tick', 'Paralysis tick', 'Ixodes holocyclus', 'ticks'],
  ['bird-mite', 'Bird mite', 'Ornithonyssus bursa', 'mites', 'bird lice'],
  ['european-wasp', 'European wasp', 'Vespula germanica', 'wasps'],
  ['paper-wasp', 'Paper wasp', 'Polistes spp.', 'wasps'],
  ['honey-bee', 'Honey bee', 'Apis mellifera', 'bees', 'swarm'],
  ['silverfish', 'Silverfish', 'Ctenolepisma longicaudatum'],
  ['carpet-beetle', 'Carpet beetle', 'Anthrenus verbasci', 'beetles'],
  ['furniture-beetle', 'Furniture beetle', 'Anobium punctatum', 'borers', 'woodworm'],
  ['pantry-moth', 'Pantry moth', 'Plodia interpunctella', 'indian meal moths'],
  ['house-fly', 'House fly', 'Musca domestica', 'flies'],
  ['mosquito', 'Mosquito', 'Culicidae', 'mosquitoes', 'mozzies'],
  ['feral-pigeon', 'Feral pigeon', 'Columba livia', 'pigeons', 'birds'],
  ['brushtail-possum', 'Brushtail possum', 'Trichosurus vulpecula', 'possums'],
  ['carpenter-ant', 'Carpenter ant', 'Camponotus spp.', 'ants'],
  ['odorous-house-ant', 'Odorous house ant', 'Tapinoma sessile', 'ants'],
  ['black-widow', 'Black widow spider', 'Latrodectus mactans', 'spiders'],
  ['brown-recluse', 'Brown recluse spider', 'Loxosceles reclusa', 'spiders'],
  ['yellowjacket', 'Eastern yellowjacket', 'Vespula maculifrons', 'wasps'],
  ['stink-bug', 'Brown marmorated stink bug', 'Halyomorpha halys', 'stink bugs'],
  ['raccoon', 'Raccoon', 'Procyon lotor', 'raccoons'],
]);
