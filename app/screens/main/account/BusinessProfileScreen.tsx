import type { BusinessInput } from '@pestwatch/contract';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editBusiness, saveLogo } from '../../../api/business';
import { changedFields } from '../../../api/changedFields';
import { errorMessage } from '../../../api/errorMessage';
import FormScreen from '../../../components/account/FormScreen';
import BusinessFields from '../../../components/business/BusinessFields';
import { useBusinessForm } from '../../../components/business/useBusinessForm';
import { toast, useLeaveGuard, useSubmit } from '../../../components/controls';
import { useMe } from '../../../store/session';

export default function BusinessProfileScreen(): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const { business } = useMe();
  const form = useBusinessForm(business);
  const saved = useRef<BusinessInput | null>(business);
  const leave = useLeaveGuard(form.formState.isDirty);

  const submission = useSubmit(form, async ({ input, logo }) => {
    const change = changedFields(saved.current ?? input, input, [
      'centerLat',
      'centerLng',
    ]);
    const hasDetails = Object.keys(change).length > 0;
    if (hasDetails) await editBusiness(change);
    saved.current = input;
    try {
      if (logo) await saveLogo(logo);
    } catch (error) {
      const message = t(hasDetails ? 'logo.failedAlone' : 'logo.failed', {
        reason: errorMessage(error),
      });
      return form.setError('logo', { message });
    }
    toast(t('common:saved'));
    leave();
  });

  return (
    <FormScreen submission={submission} action={t('common:save')}>
      <BusinessFields form={form} logoUrl={business?.logoUrl} />
    </FormScreen>
  );
}
