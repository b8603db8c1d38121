import { zodResolver } from '@hookform/resolvers/zod';
import {
  businessInput,
  type Business,
  type BusinessInput,
  type Point,
} from '@pestwatch/contract';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { PickedFile } from '../../device/types';
import i18n from '../../locales';
import { deviceTimeZone } from '../../locales/dates';
import type { PickedPlace } from '../place/pickedPlace';

/** A new picture, the removal of the saved one, or no change. */
export type LogoChoice = PickedFile | 'removed' | null;

const USUAL_RADIUS_KM = 30;

/** People add the unit, although the label has it. */
export const typedKm = (text: string): number =>
  Number(text.replace(/\s*km\s*$/i, ''));

const schema = businessInput
  .omit({ centerLat: true, centerLng: true })
  .extend({
    serviceRadiusKm: z
      .string()
      .transform(typedKm)
      .pipe(businessInput.shape.serviceRadiusKm),
    centre: z
      .custom<PickedPlace>()
      .transform(place => place.point)
      .pipe(
        z.custom<Point>(point => point !== null, {
          error: () => i18n.t('business:centreMissing'),
        }),
      ),
    // The server checks it: a phone may not know a zone that the server does.
    timeZone: z.string(),
    logo: z.custom<LogoChoice>(),
  })
  .transform(({ centre, logo, ...rest }) => ({
    input: {
      ...rest,
      centerLat: centre.lat,
      centerLng: centre.lng,
    } satisfies BusinessInput,
    logo,
  }));

export type BusinessForm = UseFormReturn<
  z.input<typeof schema>,
  unknown,
  z.output<typeof schema>
>;

export function useBusinessForm(business: Business | null): BusinessForm {
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: business?.name ?? '',
      licenceNo: business?.licenceNo ?? '',
      phone: business?.phone ?? '',
      centre: {
        address: '',
        point: business && { lat: business.centerLat, lng: business.centerLng },
      },
      serviceRadiusKm: String(business?.serviceRadiusKm ?? USUAL_RADIUS_KM),
      timeZone: business?.timeZone ?? deviceTimeZone(),
      logo: null,
    },
  });
}
