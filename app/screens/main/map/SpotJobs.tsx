import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Text } from '../../../components/controls';
import { space } from '../../../theme';
import MapSheet from './MapSheet';
import SpotJob from './SpotJob';

interface Props {
  jobIds: string[];
  onClose: () => void;
}

/** The business's own jobs that share one point, as return visits do. */
export default function SpotJobs({ jobIds, onClose }: Props): ReactElement {
  const { t } = useTranslation('places');
  return (
    <MapSheet title={t('tab.atSpot')} onClose={onClose}>
      <FlatList
        data={jobIds}
        keyExtractor={id => id}
        renderItem={({ item }) => <SpotJob jobId={item} />}
        ListEmptyComponent={
          <Text tone="muted" center>
            {t('tab.spotEmpty')}
          </Text>
        }
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.gutter, paddingTop: 0, gap: space.inner },
});
