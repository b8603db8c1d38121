import type { Alert, PublicJob } from '@pestwatch/contract';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProperties } from '../../api/properties';
import { radius } from '../../theme';
import { Text } from '../controls';
import MapCanvas from '../map/MapCanvas';

interface Props {
  alert: Alert<'infestation'>;
  job: PublicJob;
}

/** Room around the job for the rest of its cell, and for the rounding of its distance. */
const MARGIN_KM = 0.6;

/** The job's cell, with the property and its alarm while the two are near each other. */
export default function AlertMap({ alert, job }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const { distanceKm, propertyId } = alert;
  const { type, gridLat: lat, gridLng: lng } = job;
  const property = useProperties().data?.find(
    ({ id }) => id === propertyId && distanceKm !== null,
  );
  const pins = useMemo(
    () => [{ id: 'job', lat, lng, type, cell: true }],
    [lat, lng, type],
  );

  return (
    <>
      <MapCanvas
        still
        label={t('detail.map')}
        centre={property ?? { lat, lng }}
        spanKm={2 * ((property ? (distanceKm ?? 0) : 0) + MARGIN_KM)}
        circleKm={property?.radiusKm}
        pins={pins}
        style={styles.map}
      />
      <Text variant="caption" tone="muted">
        {property &&
          `${t('detail.alarm', { property: property.label, radius: property.radiusKm })} `}
        {t('detail.cell')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 300, borderRadius: radius.row, overflow: 'hidden' },
});
