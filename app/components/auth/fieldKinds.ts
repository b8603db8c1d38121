import type { TextFieldProps } from '../controls/TextField';
import { phoneMask } from './masks';

type FieldKind = Partial<TextFieldProps>;

/** The icon, keypad and autofill of each kind of field that several forms have. */
export const FIELD_KINDS = {
  name: { icon: 'user', autoComplete: 'name', autoCapitalize: 'words' },
  email: {
    icon: 'envelope',
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: {
    icon: 'phone',
    inputMode: 'tel',
    autoComplete: 'tel',
    mask: phoneMask,
  },
  currentPassword: {
    icon: 'lock',
    secret: true,
    autoComplete: 'current-password',
  },
  newPassword: { icon: 'lock', secret: true, autoComplete: 'new-password' },
  code: {
    icon: 'ticket',
    autoComplete: 'one-time-code',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
} satisfies Record<string, FieldKind>;
