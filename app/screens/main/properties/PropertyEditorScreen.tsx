import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProperties } from '../../../api/properties';
import { EmptyState, QueryView, Screen } from '../../../components/controls';
import PropertyForm from '../../../components/property/PropertyForm';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import type { ScreenProps } from '../../../types/navigation';

export default function PropertyEditorScreen({
  navigation,
  route,
}: ScreenProps<'PropertyEditor'>): ReactElement {
  const { t } = useTranslation('properties');
  const propertyId = route.params?.propertyId;
  const query = useProperties();
  const property = query.data?.find(({ id }) => id === propertyId);
  useScreenTitle(t(propertyId ? 'edit' : 'add'));

  if (!propertyId || property) return <PropertyForm property={property} />;
  return (
    <Screen>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="house"
            title={t('gone.title')}
            action={{ label: t('gone.action'), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
