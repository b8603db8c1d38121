import type { JobFields } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../controls';

type Props = Pick<JobFields, 'species' | 'alsoFound'>;

export default function FireAntNotice({
  species,
  alsoFound,
}: Props): ReactElement | null {
  const { t } = useTranslation('report');
  if (![species, ...alsoFound].includes('fire-ant')) return null;
  return (
    <Notice
      tone="warning"
      title={t('fireAnts.title')}
      message={t('fireAnts.message')}
    />
  );
}
