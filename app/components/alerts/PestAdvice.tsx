import type { PublicJob } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pestGroup } from '../../alerts/pestGroup';
import { Section, StatRow, Text } from '../controls';

const LINES = [
  { line: 'signs', icon: 'magnifying-glass', tone: 'info' },
  { line: 'do', icon: 'check', tone: 'accent' },
  { line: 'avoid', icon: 'hand', tone: 'danger' },
] as const;

export default function PestAdvice({ job }: { job: PublicJob }): ReactElement {
  const { t } = useTranslation('alerts');
  const group = pestGroup(job);

  return (
    <Section title={t('advice.title')}>
      {LINES.map(({ line, icon, tone }) => (
        <StatRow
          key={line}
          leadingIcon={icon}
          tone={tone}
          caption={t(`advice.${line}`)}
          value={t(`advice.${group}.${line}`)}
        />
      ))}
      <Text variant="caption" tone="muted">
        {t('advice.basedOn', { sources: t(`advice.${group}.sources`) })}
      </Text>
    </Section>
  );
}
