import { zodResolver } from '@hookform/resolvers/zod';
import { articleInput, type ArticleInput } from '@pestwatch/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { publishArticle, uploadArticlePicture } from '../../../api/news';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Notice,
  Screen,
  Text,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../../../components/controls';
import ArticlePreview from '../../../components/editor/ArticlePreview';
import PictureField from '../../../components/editor/PictureField';
import { discardPicked } from '../../../device/stagedFiles';
import type { PickedFile } from '../../../device/types';
import { newUuid } from '../../../device/uuid';
import type { ScreenProps } from '../../../types/navigation';

export default function ArticleEditorScreen({
  navigation,
}: ScreenProps<'ArticleEditor'>): ReactElement {
  const { t } = useTranslation('editor');
  // One id for every try, so that a retry makes no second article.
  const [id] = useState(newUuid);
  const [picture, setPicture] = useState<PickedFile>();
  const [pictureFailed, setPictureFailed] = useState(false);
  const form = useForm<ArticleInput>({
    resolver: zodResolver(articleInput),
    defaultValues: { title: '', summary: '', bodyMarkdown: '' },
  });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty || picture !== undefined);

  useEffect(() => () => void (picture && discardPicked(picture)), [picture]);

  const { submit, busy, failure } = useSubmit(form, async text => {
    await publishArticle({ ...text, id });
    try {
      if (picture) await uploadArticlePicture(id, picture);
    } catch (error) {
      setPictureFailed(true);
      throw error;
    }
    toast(t('article.published'));
    leave(() => navigation.replace('Article', { articleId: id }));
  });

  return (
    <Screen
      footer={
        <>
          {pictureFailed && (
            <Notice tone="warning" message={t('article.pictureMissing')} />
          )}
          <ErrorNotice {...failure} />
          <Button
            label={t(pictureFailed ? 'article.finish' : 'article.publish')}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        icon="newspaper"
        label={t('article.title')}
      />
      <FormTextField
        control={control}
        name="summary"
        multiline
        label={t('article.summary')}
      />
      <PictureField value={picture} onChange={setPicture} />
      <FormTextField
        control={control}
        name="bodyMarkdown"
        multiline
        label={t('article.body')}
        hint={t('article.bodyHint')}
        style={styles.body}
      />
      <ArticlePreview control={control} />
      <Text variant="caption" tone="muted" center>
        {t('article.audience')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 280 } });
