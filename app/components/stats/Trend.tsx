import type { Stats } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMonth } from '../../locales/dates';
import { space } from '../../theme';
import { Section, StatRow, Text } from '../controls';
import { growthLabel } from '../job/growthLabel';
import MonthlyChart from './MonthlyChart';

export default function Trend({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation('stats');
  const { months, thisMonth, lastMonth, growthPercent } = stats;
  const names = months.map(({ month }) => formatMonth(month));
  // A month that is still running has not fallen yet.
  const behind = thisMonth < lastMonth;
  const growth = growthLabel(growthPercent);

  return (
    <Section title={t('perMonth')}>
      <MonthlyChart months={months} />
      <Text variant="caption" tone="muted" center>
        {t('span', { from: names[0], to: names[names.length - 1] })}
      </Text>
      <View style={styles.pair}>
        <View style={styles.half}>
          <StatRow
            caption={t('lastMonth')}
            value={t('jobs', { count: lastMonth })}
            tone="muted"
          />
        </View>
        <View style={styles.half}>
          <StatRow
            caption={t('thisMonth')}
            value={t('jobs', { count: thisMonth })}
          />
        </View>
      </View>
      <StatRow
        caption={t('growth')}
        value={growthPercent === null ? growth : t('soFar', { growth })}
        tone={behind ? 'muted' : 'accent'}
        icon={behind ? 'hourglass-half' : 'arrow-trend-up'}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.inner },
  half: { flex: 1 },
});
