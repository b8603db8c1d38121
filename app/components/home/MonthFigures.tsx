import type { Stats } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, useFontScale, useTheme, type Tone } from '../../theme';
import PlanUse from '../billing/PlanUse';
import { Section, Text } from '../controls';
import { growthLabel } from '../job/growthLabel';

interface Props {
  stats: Stats | undefined;
  openRequests: number | undefined;
}

interface Figure {
  label: string;
  value: string | number | undefined;
  tone?: Tone;
}

const FIGURE_WIDTH = 86;

export default function MonthFigures({
  stats,
  openRequests,
}: Props): ReactElement {
  const { t } = useTranslation(['jobs', 'stats']);
  const { colors } = useTheme();
  // Large text wraps the figures onto more rows, where it would break their words.
  const flexBasis = FIGURE_WIDTH * useFontScale();
  const figures: Figure[] = [
    { label: t('home.thisMonth'), value: stats?.thisMonth },
    {
      label: t(
        typeof stats?.growthPercent === 'number'
          ? 'stats:growthSoFar'
          : 'home.growth',
      ),
      value: stats && growthLabel(stats.growthPercent),
      // A month that is still running has not fallen yet, so it is never red.
      tone: (stats?.growthPercent ?? 0) < 0 ? 'text' : 'accent',
    },
    {
      label: t('home.openRequests'),
      value: openRequests,
      tone: openRequests ? 'warning' : 'text',
    },
  ];

  return (
    <Section title={t('home.overview')}>
      <View style={styles.figures}>
        {figures.map(({ label, value, tone }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value ?? t('home.unknown')}`}
            style={[styles.figure, { backgroundColor: colors.card, flexBasis }]}
          >
            <Text variant="count" tone={value === undefined ? 'muted' : tone}>
              {value ?? '–'}
            </Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <PlanUse />
    </Section>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inner },
  figure: {
    flexGrow: 1,
    paddingVertical: space.gutter,
    paddingHorizontal: 10,
    borderRadius: radius.row,
  },
});
