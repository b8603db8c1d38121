import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStats } from '../../../api/stats';
import { EmptyState, QueryView, Screen } from '../../../components/controls';
import Analytics from '../../../components/stats/Analytics';
import Trend from '../../../components/stats/Trend';
import type { ScreenProps } from '../../../types/navigation';

export default function StatsScreen({
  navigation,
}: ScreenProps<'Stats'>): ReactElement {
  const { t } = useTranslation('stats');
  const query = useStats();
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView
        query={query}
        isEmpty={({ months }) => months.every(({ count }) => count === 0)}
        empty={
          <EmptyState
            icon="chart-line"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.navigate('ReportForm'),
            }}
          />
        }
      >
        {stats => (
          <>
            <Trend stats={stats} />
            <Analytics stats={stats} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
