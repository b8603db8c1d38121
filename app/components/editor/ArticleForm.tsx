import type { Article, ArticleText } from '@pestwatch/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasCode } from '../../api/errors';
import { correctArticle, publishArticle, useArticle } from '../../api/news';
import { discardPicked } from '../../device/stagedFiles';
import type { PickedFile } from '../../device/types';
import type { ScreenProps } from '../../types/navigation';
import {
  Button,
  confirm,
  ErrorNotice,
  FormTextField,
  Notice,
  Screen,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../controls';
import ArticlePreview from './ArticlePreview';
import PictureField from './PictureField';
import { useArticleDraft } from './useArticleDraft';

interface Props {
  /** The article to correct. Without one, a new article is written. */
  article?: Article;
}

export default function ArticleForm({ article }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const navigation =
    useNavigation<ScreenProps<'ArticleEditor'>['navigation']>();
  const { form, id, ...draft } = useArticleDraft(article);
  const { control } = form;
  // Undefined keeps the published picture, and null removes it.
  const [picture, setPicture] = useState<PickedFile | null>();
  const pictureChanged = article ? picture !== undefined : !!picture;
  const leave = useLeaveGuard(
    draft.hasChanges || pictureChanged,
    draft.discard,
  );
  const baseVersion = useRef(draft.baseVersion);

  useEffect(() => () => void (picture && discardPicked(picture)), [picture]);

  // Kept text may have been published, with the reply lost. Publishing over it would replace that article and alert nobody.
  const mayBePublished = !article && draft.restored && draft.hasChanges;
  const published = useArticle(mayBePublished ? id : undefined).data;
  const correctInstead = useEffectEvent((found: Article): void => {
    draft.keepAsCorrection(found);
    toast(t('article.alreadyPublished'));
    navigation.setParams({ articleId: id });
  });
  useEffect(() => {
    if (published) correctInstead(published);
  }, [published]);

  async function publish(text: ArticleText): Promise<void> {
    const sure = await confirm({
      title: t('article.confirm.title'),
      message: t('article.confirm.message', { title: text.title }),
      confirmLabel: t('article.publish'),
    });
    if (!sure) return;
    await publishArticle({ ...text, id }, picture ?? null);
    finish(t('article.published'), StackActions.replace);
  }

  async function correct(text: ArticleText): Promise<void> {
    const change = draft.changesIn(text);
    await correctArticle(
      id,
      { ...change, baseVersion: baseVersion.current },
      picture,
    );
    finish(t('article.corrected'), StackActions.popTo);
  }

  function finish(
    message: string,
    open: typeof StackActions.replace | typeof StackActions.popTo,
  ): void {
    toast(message);
    leave(() => navigation.dispatch(open('Article', { articleId: id })));
    draft.discard();
  }

  const { submit, busy, failure, attempt } = useSubmit(
    form,
    article ? correct : publish,
  );
  const overtaken = hasCode(failure.error, 'stale_version');

  function save(): void {
    // The editor has now been told of the other correction.
    if (overtaken) baseVersion.current = article?.version;
    submit();
  }

  return (
    <Screen
      attempt={attempt}
      footer={
        <>
          {overtaken ? (
            <Notice
              tone="warning"
              message={t('article.overtaken')}
              action={{
                label: t('article.readLatest'),
                onPress: () =>
                  navigation.dispatch(
                    StackActions.push('Article', { articleId: id }),
                  ),
              }}
            />
          ) : (
            <ErrorNotice {...failure} />
          )}
          <Button
            label={t(article ? 'article.correct' : 'article.publish')}
            busy={busy}
            onPress={save}
          />
        </>
      }
    >
      {draft.restored && <Notice message={t('article.restored')} />}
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
      <PictureField
        picked={picture}
        publishedUrl={picture === undefined ? article?.imageUrl : null}
        onChange={setPicture}
      />
      <FormTextField
        control={control}
        name="bodyMarkdown"
        multiline
        label={t('article.body')}
        hint={t('article.bodyHint')}
        style={styles.body}
      />
      <ArticlePreview control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 280 } });
