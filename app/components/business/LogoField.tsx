import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { pickPhotos } from '../../device/pickers';
import type { PickedFile } from '../../device/types';
import { radius, space } from '../../theme';
import { Avatar, Field, Text, Touchable } from '../controls';

const SIZE = 64;

interface Props {
  savedUrl?: string | null;
  value: PickedFile | null;
  onChange: (logo: PickedFile | null) => void;
  error?: string;
}

export default function LogoField({
  savedUrl,
  value,
  onChange,
  error,
}: Props): ReactElement {
  const { t } = useTranslation(['business', 'device']);
  const [problem, setProblem] = useState<
    'denied' | 'unavailable' | 'failed' | null
  >(null);

  async function pick(): Promise<void> {
    const result = await pickPhotos(1);
    setProblem(null);
    if (result.outcome === 'picked') onChange(result.files[0] ?? null);
    else if (result.outcome !== 'cancelled') setProblem(result.outcome);
  }

  return (
    <Field error={problem ? t(`device:picker.${problem}`) : error}>
      <Touchable onPress={pick} style={styles.row}>
        {value ? (
          <Image aria-hidden source={{ uri: value.uri }} style={styles.logo} />
        ) : (
          <Avatar icon="camera" url={savedUrl} size={SIZE} />
        )}
        <View style={styles.words}>
          <Text tone="accent">
            {t(value || savedUrl ? 'logo.change' : 'logo.add')}
          </Text>
          <Text variant="caption" tone="muted">
            {t('logo.optional')}
          </Text>
        </View>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    borderRadius: SIZE / 2,
  },
  logo: { width: SIZE, height: SIZE, borderRadius: radius.pill },
  words: { flex: 1 },
});
