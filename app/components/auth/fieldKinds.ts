import type { TextInputProps } from 'react-native';

type FieldKind = TextInputProps & { icon: string; secret?: boolean };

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
