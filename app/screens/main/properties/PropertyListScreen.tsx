import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProperties } from '../../../api/properties';
import PermissionBanner from '../../../components/alerts/PermissionBanner';
import { Screen } from '../../../components/controls';
import PropertyRows from '../../../components/property/PropertyRows';

export default function PropertyListScreen(): ReactElement {
  const { t } = useTranslation('properties');
  const { refetch } = useProperties();

  return (
    <Screen onRefresh={refetch}>
      <PropertyRows title={t('alarms')} />
      <PermissionBanner />
    </Screen>
  );
}
