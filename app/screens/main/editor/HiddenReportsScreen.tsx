import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHiddenReports } from '../../../api/moderation';
import { EmptyState, PagedList, Screen } from '../../../components/controls';
import HiddenReportRow from '../../../components/editor/HiddenReportRow';

export default function HiddenReportsScreen(): ReactElement {
  const { t } = useTranslation('editor');
  const reports = useHiddenReports();
  return (
    <Screen scroll={false} padded={false}>
      <PagedList
        query={reports}
        renderItem={job => <HiddenReportRow key={job.id} job={job} />}
        empty={
          <EmptyState
            icon="eye-slash"
            title={t('hidden.empty.title')}
            message={t('hidden.empty.message')}
          />
        }
      />
    </Screen>
  );
}
