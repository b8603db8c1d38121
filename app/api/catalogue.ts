import {
  allSpecies,
  CATALOGUE,
  findReportType,
  findSpecies,
  type Catalogue,
} from '@pestwatch/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import i18n, { sentence } from '../locales';
import { useTheme } from '../theme';
import { api } from './client';

type Id = string | null | undefined;

export interface CatalogueNames {
  catalogue: Catalogue;
  typeName: (typeId: Id) => string;
  typeIcon: (typeId: Id) => string;
  typeColor: (typeId: Id) => string;
  speciesName: (typeId: Id, speciesId: Id) => string;
}

const FRESH_MS = 3_600_000;

/** An id that this app has not heard of yet: "bed-bug" reads "Bed bug". */
function plainly(id: string): string {
  return id.charAt(0).toUpperCase() + id.slice(1).replace(/[-_]/g, ' ');
}

/** A catalogue that an earlier release cached lacks the lists added since. */
const withDefaults = (cached: Catalogue): Catalogue => ({
  ...CATALOGUE,
  ...cached,
});

/** The server's catalogue, or the one built into the app until that has been fetched. */
export function useCatalogue(): CatalogueNames {
  const { series, muted } = useTheme().colors;
  const { data: catalogue = CATALOGUE } = useQuery({
    queryKey: ['catalogue'],
    queryFn: ({ signal }) => api.get<Catalogue>('/catalogue', { signal }),
    select: withDefaults,
    staleTime: FRESH_MS,
    // Every row of a list uses this hook, and must not try again as it scrolls in.
    retryOnMount: false,
    refetchOnMount: false,
    meta: { persist: true },
  });

  return useMemo(
    () => ({
      catalogue,
      typeName: id =>
        id
          ? sentence(findReportType(catalogue, id)?.name ?? plainly(id))
          : i18n.t('noType'),
      typeIcon: id => findReportType(catalogue, id ?? null)?.icon ?? 'bug',
      typeColor: id =>
        series[
          catalogue.types.findIndex(type => type.id === id) % series.length
        ] ?? muted,
      speciesName: (typeId, id) =>
        id
          ? sentence(
              (
                findSpecies(catalogue, typeId ?? null, id) ??
                allSpecies(catalogue).find(entry => entry.id === id)
              )?.name ?? plainly(id),
            )
          : i18n.t('noSpecies'),
    }),
    [catalogue, series, muted],
  );
}
