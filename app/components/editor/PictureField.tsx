import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { pickPhotos } from '../../device/pickers';
import type { PickedFile } from '../../device/types';
import { radius, space } from '../../theme';
import { Button, Field, IconButton } from '../controls';

interface Props {
  value: PickedFile | undefined;
  onChange: (picture: PickedFile | undefined) => void;
}

export default function PictureField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation(['editor', 'device']);
  const [error, setError] = useState<string>();

  async function choose(): Promise<void> {
    setError(undefined);
    const result = await pickPhotos(1);
    if (result.outcome === 'picked') onChange(result.files[0]);
    else if (result.outcome !== 'cancelled')
      setError(t(`device:picker.${result.outcome}`));
  }

  return (
    <Field label={t('article.picture')} error={error}>
      {value && (
        <Image
          accessible
          aria-label={t('article.chosenPicture')}
          source={{ uri: value.uri }}
          style={styles.picture}
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="outline"
          icon="image"
          label={t(value ? 'article.changePicture' : 'article.addPicture')}
          onPress={choose}
          style={styles.choose}
        />
        {value && (
          <IconButton
            filled
            icon="trash"
            tone="danger"
            label={t('article.removePicture')}
            onPress={() => onChange(undefined)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: 16 / 9,
    borderRadius: radius.row,
    marginBottom: space.inner / 2,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  choose: { flex: 1 },
});
