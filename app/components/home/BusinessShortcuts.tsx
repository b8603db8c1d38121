import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRole } from '../../store/session';
import { space } from '../../theme';
import { Button, CountTile, TileGrid } from '../controls';

export default function BusinessShortcuts(): ReactElement {
  const { t } = useTranslation('jobs');
  const { navigate } = useNavigation();
  const isOwner = useRole() === 'owner';
  return (
    <View style={styles.shortcuts}>
      <Button
        icon="plus"
        label={t('home.newReport')}
        onPress={() => navigate('ReportForm')}
      />
      <TileGrid>
        <CountTile
          icon="map-location-dot"
          label={t('home.map')}
          onPress={() => navigate('Tabs', { screen: 'MapTab' })}
        />
        <CountTile
          icon="chart-line"
          label={t('home.stats')}
          onPress={() => navigate('Stats')}
        />
        {isOwner && (
          <CountTile
            icon="users"
            label={t('home.team')}
            onPress={() => navigate('Team')}
          />
        )}
        <CountTile
          icon="calendar-check"
          label={t('home.requests')}
          onPress={() => navigate('Requests', { side: 'business' })}
        />
      </TileGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: space.inner },
});
