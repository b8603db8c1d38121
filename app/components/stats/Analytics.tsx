import { severity, type Stats } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { sentence } from '../../locales';
import { Section, StatRow, Text } from '../controls';
import Breakdown from './Breakdown';
import { useSpeciesShares } from './useSpeciesShares';

export default function Analytics({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation(['stats', 'common']);
  const { typeName, typeColor } = useCatalogue();
  const speciesShares = useSpeciesShares(stats.bySpecies);
  const { byType, byInspector, averageSeverity, topSuburbs } = stats;
  const level =
    averageSeverity !== null &&
    severity.options[Math.round(averageSeverity) - 1];

  return (
    <>
      {level && (
        <StatRow
          caption={t('severity')}
          value={t('severityValue', {
            level: t(`common:severity.${level}`),
            average: averageSeverity.toFixed(1),
          })}
          tone="warning"
          icon="gauge"
        />
      )}
      <Breakdown
        title={t('byType')}
        shares={byType.map(({ type, count }) => ({
          key: type,
          label: typeName(type),
          color: typeColor(type),
          count,
        }))}
      />
      <Breakdown title={t('bySpecies')} shares={speciesShares} />
      <Breakdown
        title={t('byInspector')}
        shares={byInspector.map(({ inspectorId, name, count }) => ({
          key: inspectorId ?? '',
          label: name ?? t('formerMember'),
          count,
        }))}
      />
      {topSuburbs.length > 0 && (
        <Section title={t('topSuburbs')}>
          {topSuburbs.map(({ suburb, count }) => (
            <StatRow
              key={suburb}
              value={sentence(suburb)}
              leadingIcon="location-dot"
              trailing={
                <Text variant="caption" tone="muted">
                  {t('jobs', { count })}
                </Text>
              }
            />
          ))}
        </Section>
      )}
      <Text variant="caption" tone="muted" center>
        {t('counted')}
      </Text>
    </>
  );
}
