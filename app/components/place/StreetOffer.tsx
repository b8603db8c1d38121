import type { Place, Point } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceAt } from '../../api/places';
import SuggestionRow from './SuggestionRow';

interface Props {
  pin: Point;
  onPick: (place: Place) => void;
}

/** Offers the street that the pin is on as the address. Shows nothing where the server knows no street. */
export default function StreetOffer({
  pin,
  onPick,
}: Props): ReactElement | null {
  const { t } = useTranslation('places');
  const { data: place } = usePlaceAt(pin);
  if (place?.precision !== 'street') return null;
  return (
    <SuggestionRow
      icon="road"
      title={place.label}
      detail={t('picker.useStreet')}
      place={place}
      onPick={onPick}
    />
  );
}
