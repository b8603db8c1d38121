import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { pickPhotos } from '../../device/pickers';
import type { PickedFile } from '../../device/types';
import { space } from '../../theme';
import { Button, Field, IconButton } from '../controls';
import ArticlePicture from '../news/ArticlePicture';
import { usePictureFrame } from '../news/usePictureFrame';

interface Props {
  picked: PickedFile | null | undefined;
  /** The article's present picture, while it is neither replaced nor removed. */
  publishedUrl: string | null | undefined;
  onChange: (picture: PickedFile | null) => void;
}

export default function PictureField({
  picked,
  publishedUrl,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation(['editor', 'device']);
  const [error, setError] = useState<string>();
  const frame = usePictureFrame(picked?.uri);
  const hasPicture = !!(picked || publishedUrl);

  async function choose(): Promise<void> {
    setError(undefined);
    const result = await pickPhotos(1);
    if (result.outcome === 'picked') onChange(result.files[0] ?? null);
    else if (result.outcome !== 'cancelled')
      setError(t(`device:picker.${result.outcome}`));
  }

  return (
    <Field label={t('article.picture')} error={error}>
      {!!publishedUrl && (
        <ArticlePicture url={publishedUrl} label={t('article.chosenPicture')} />
      )}
      {!!picked && (
        <Image
          accessible
          aria-label={t('article.chosenPicture')}
          source={{ uri: picked.uri }}
          resizeMode="contain"
          style={frame}
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="outline"
          icon="image"
          label={t(hasPicture ? 'article.changePicture' : 'article.addPicture')}
          onPress={choose}
          style={styles.choose}
        />
        {hasPicture && (
          <IconButton
            filled
            icon="trash"
            tone="danger"
            label={t('article.removePicture')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  choose: { flex: 1 },
});
