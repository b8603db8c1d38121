import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../controls';
import type { PlacePicking } from './usePlacePicking';

interface Props {
  picking: PlacePicking;
  hasPin: boolean;
  allowsCentre: boolean;
}

/** Says why a choice has not set the pin, and offers the ways on. */
export default function PickerNotices({
  picking: { typing, unconfirmed, droppedPin, acceptPoint },
  hasPin,
  allowsCentre,
}: Props): ReactElement {
  const { t } = useTranslation('places');
  const rough = typing ? undefined : unconfirmed;
  return (
    <>
      {rough?.source.kind === 'position' && (
        <Notice
          tone="warning"
          title={t('picker.roughFix')}
          message={t('picker.roughFixHelp')}
        />
      )}
      {rough?.source.kind === 'suburb' && !hasPin && (
        <Notice
          tone="warning"
          title={t('precision.suburb')}
          message={t('picker.suburbOnlyHelp')}
          action={
            allowsCentre
              ? {
                  label: t('picker.useCentre'),
                  onPress: () => acceptPoint(rough),
                }
              : undefined
          }
        />
      )}
      {droppedPin && (
        <Notice
          message={t('picker.askAgain')}
          action={{
            label: t('picker.keepPin'),
            onPress: () =>
              acceptPoint({ point: droppedPin, source: { kind: 'pin' } }),
          }}
        />
      )}
    </>
  );
}
