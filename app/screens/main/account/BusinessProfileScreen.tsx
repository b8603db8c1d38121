import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveBusiness } from '../../../api/business';
import FormScreen from '../../../components/account/FormScreen';
import BusinessFields from '../../../components/business/BusinessFields';
import { useBusinessForm } from '../../../components/business/useBusinessForm';
import { toast, useLeaveGuard, useSubmit } from '../../../components/controls';
import { useMe } from '../../../store/session';

export default function BusinessProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { business } = useMe();
  const form = useBusinessForm(business);
  const leave = useLeaveGuard(form.formState.isDirty);
  const submission = useSubmit(form, async ({ input, logo }) => {
    await saveBusiness(input, logo);
    toast(t('saved'));
    leave();
  });

  return (
    <FormScreen submission={submission} action={t('save')}>
      <BusinessFields form={form} logoUrl={business?.logoUrl} />
    </FormScreen>
  );
}
