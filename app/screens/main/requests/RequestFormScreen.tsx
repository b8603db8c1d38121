import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProperties } from '../../../api/properties';
import { useCompany } from '../../../api/search';
import { EmptyState, QueryView, Screen } from '../../../components/controls';
import RequestForm from '../../../components/request/RequestForm';
import type { ScreenProps } from '../../../types/navigation';

export default function RequestFormScreen({
  route,
}: ScreenProps<'RequestForm'>): ReactElement {
  const { t } = useTranslation('search');
  const { businessId, propertyId } = route.params;
  const company = useCompany(businessId);
  const properties = useProperties();

  if (company.data?.closed === false && properties.data) {
    return (
      <RequestForm
        key={`${businessId} ${propertyId}`}
        company={company.data}
        properties={properties.data}
        propertyId={propertyId}
      />
    );
  }
  return (
    <Screen>
      <QueryView<unknown> query={properties.data ? company : properties}>
        {() => (
          <EmptyState
            icon="store-slash"
            title={t('company.closed')}
            message={t('company.closedHint')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
