import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { useTheme } from '../../theme';
import type { MapPin } from './mapTypes';
import type { DrawnPin } from './messages';

/** Gives pins the colours and the spoken names that the map page draws. */
export function useDrawnPins(pins: MapPin[] | undefined): DrawnPin[] {
  const { t } = useTranslation('places');
  const { accent } = useTheme().colors;
  const { typeColor, typeName } = useCatalogue();

  return useMemo(
    () =>
      (pins ?? []).map(({ id, lat, lng, type, byType, cell, zoomsIn }) => {
        const types = Object.entries(byType ?? (type ? { [type]: 1 } : {}));
        const counts: DrawnPin['counts'] = types.length ? {} : { [accent]: 1 };
        for (const [typeId, count] of types) {
          counts[typeColor(typeId)] = (counts[typeColor(typeId)] ?? 0) + count;
        }
        const jobs = types
          .map(([typeId, count]) =>
            t('map.jobsOfType', { count, type: typeName(typeId) }),
          )
          .join(', ');
        return {
          id,
          lat,
          lng,
          counts,
          cell: cell ?? false,
          zoomsIn: zoomsIn ?? false,
          label: cell ? t('map.inCell', { jobs }) : jobs || t('map.pin'),
        };
      }),
    [pins, t, accent, typeColor, typeName],
  );
}
