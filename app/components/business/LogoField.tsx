import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { pickPhotos } from '../../device/pickers';
import { radius, space } from '../../theme';
import { Avatar, Field, IconButton, Text, Touchable } from '../controls';
import type { LogoChoice } from './useBusinessForm';

const SIZE = 64;

interface Props {
  savedUrl?: string | null;
  value: LogoChoice;
  onChange: (logo: LogoChoice) => void;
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

  const picked = value === 'removed' ? null : value;
  const url = value === null ? savedUrl : null;
  const hasLogo = !!(picked ?? url);

  return (
    <Field error={problem ? t(`device:picker.${problem}`) : error}>
      <View style={styles.row}>
        <Touchable onPress={pick} style={[styles.row, styles.words]}>
          {picked ? (
            <Image
              aria-hidden
              source={{ uri: picked.uri }}
              resizeMode="contain"
              style={styles.logo}
            />
          ) : (
            <Avatar icon="camera" url={url} size={SIZE} />
          )}
          <View style={styles.words}>
            <Text tone="accent">{t(hasLogo ? 'logo.change' : 'logo.add')}</Text>
            <Text variant="caption" tone="muted">
              {t('logo.optional')}
            </Text>
          </View>
        </Touchable>
        {hasLogo && (
          <IconButton
            icon="trash"
            tone="danger"
            label={t('logo.remove')}
            onPress={() => onChange(savedUrl ? 'removed' : null)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    borderRadius: radius.tile,
  },
  logo: {
    width: SIZE,
    height: SIZE,
    borderRadius: radius.tile,
    backgroundColor: 'white',
  },
  words: { flex: 1 },
});
