import { withinKm } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogue } from '../../../api/catalogue';
import type { MapSide } from '../../../api/map';
import { FilterPills, Screen, toast } from '../../../components/controls';
import MapButton from '../../../components/map/MapButton';
import MapCanvas from '../../../components/map/MapCanvas';
import type { MapPin, MapView } from '../../../components/map/mapTypes';
import { usePositionRequest } from '../../../components/place/usePositionRequest';
import { useMe } from '../../../store/session';
import { space } from '../../../theme';
import CellJobs from './CellJobs';
import { NEIGHBOURHOOD_KM, type Frame } from './frames';
import MapNotes from './MapNotes';
import { SHEET_SHARE } from './MapSheet';
import SpotJobs from './SpotJobs';
import { useHomeFrame } from './useHomeFrame';
import { useMapPins } from './useMapPins';

const SAME_SPOT_KM = 0.01;

/** The pressed jobs of this type, and those at their spot that a change of type has brought in. */
function jobsAtSpot(
  pressed: MapPin[],
  pins: MapPin[],
  type: string | null,
): string[] {
  const atSpot = pins.filter(
    pin => !pin.zoomsIn && withinKm(pin, pressed[0]!, SAME_SPOT_KM),
  );
  const ids = [...pressed, ...atSpot]
    .filter(pin => type === null || pin.byType?.[type])
    .map(pin => pin.id);
  return [...new Set(ids)];
}

export default function MapScreen(): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const navigation = useNavigation();
  const { business } = useMe();
  const { catalogue, typeName } = useCatalogue();
  const [chosenSide, setChosenSide] = useState<MapSide>('own');
  const [type, setType] = useState<string | null>(null);
  const [view, setView] = useState<MapView | null>(null);
  const [pressed, setPressed] = useState<MapPin[]>([]);
  const [chosenFrame, setChosenFrame] = useState<
    Frame & { recentre: number }
  >();
  const side = business ? chosenSide : 'public';
  const { opening, whole } = useHomeFrame();
  const { pins, ...status } = useMapPins(side, type, view);
  const show = (frame: Frame): void =>
    setChosenFrame(last => ({ ...frame, recentre: (last?.recentre ?? 0) + 1 }));
  const position = usePositionRequest(centre =>
    show({ centre, spanKm: NEIGHBOURHOOD_KM / 3 }),
  );
  const closeList = (): void => setPressed([]);

  useEffect(() => {
    if (position.failure) toast(t(`tab.${position.failure}`));
  }, [position.failure, t]);

  function openPins(ids: string[]): void {
    const [jobId, another] = ids;
    if (side === 'own' && jobId && !another) {
      navigation.navigate('JobDetail', { jobId });
    } else setPressed(pins.filter(pin => ids.includes(pin.id)));
  }

  const [firstPressed] = pressed;
  const covered = useMemo(
    () => firstPressed && { point: firstPressed, share: SHEET_SHARE },
    [firstPressed],
  );
  return (
    <Screen scroll={false} padded={false}>
      <View style={styles.filters}>
        {business && (
          <FilterPills<MapSide>
            label={t('tab.view')}
            options={[
              { value: 'own', label: t('tab.own'), icon: 'briefcase' },
              { value: 'public', label: t('tab.public'), icon: 'eye' },
            ]}
            value={side}
            onChange={next => {
              setChosenSide(next);
              closeList();
            }}
          />
        )}
        <FilterPills<string | null>
          label={t('tab.type')}
          options={[
            { value: null, label: t('common:all') },
            ...catalogue.types.map(({ id }) => ({
              value: id,
              label: typeName(id),
            })),
          ]}
          value={type}
          onChange={setType}
        />
      </View>
      <View style={styles.fill}>
        <MapCanvas
          {...(chosenFrame ?? opening)}
          label={t('tab.map')}
          pins={pins}
          covered={covered}
          onViewChange={setView}
          onPinsPress={openPins}
          buttons={
            <>
              {whole && (
                <MapButton
                  icon="expand"
                  label={t('tab.wholeArea')}
                  onPress={() => show(whole)}
                />
              )}
              <MapButton
                icon="location-crosshairs"
                label={t('tab.locate')}
                disabled={position.busy}
                onPress={position.request}
              />
            </>
          }
          style={styles.fill}
        />
        <MapNotes side={side} {...status} />
        {firstPressed &&
          (firstPressed.cell ? (
            <CellJobs cell={firstPressed} type={type} onClose={closeList} />
          ) : (
            <SpotJobs
              jobIds={jobsAtSpot(pressed, pins, type)}
              onClose={closeList}
            />
          ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.gutter, paddingVertical: 2 },
  fill: { flex: 1 },
});
