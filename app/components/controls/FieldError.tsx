import type { ReactElement } from 'react';
import { sentence } from '../../locales';
import Text from './Text';

export default function FieldError({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" tone="danger">
      {sentence(message)}
    </Text>
  );
}
