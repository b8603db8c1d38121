import { NO_SPECIES, findSpecies, type Stats } from '@pestwatch/contract';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { useTheme } from '../../theme';
import type { Share } from './Breakdown';

/** No two rows read alike: "Other" and "Not identified" name their type, and the rows without a species are of all types. */
export function useSpeciesShares(rows: Stats['bySpecies']): Share[] {
  const { t } = useTranslation('stats');
  const { colors } = useTheme();
  const { catalogue, typeName, typeColor, speciesName } = useCatalogue();
  const withoutSpecies: Record<string, string> = {
    [NO_SPECIES.nothingFound]: t('nothingFound'),
    [NO_SPECIES.notRecorded]: t('notRecorded'),
  };

  function labelOf(type: string, species: string): string {
    const name = speciesName(type, species);
    return findSpecies(catalogue, type, species)?.scientificName === null
      ? t('ofType', { name, type: typeName(type) })
      : name;
  }

  const shares = new Map<string, Share>();
  for (const { type, species, count } of rows) {
    const outcome = withoutSpecies[species];
    const key = outcome ? species : `${type}/${species}`;
    shares.set(key, {
      key,
      label: outcome ?? labelOf(type, species),
      color: outcome ? colors.muted : typeColor(type),
      count: count + (shares.get(key)?.count ?? 0),
    });
  }
  return [...shares.values()].sort((one, other) => other.count - one.count);
}
