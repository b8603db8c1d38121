import type { Article } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemoveArticle } from '../../api/news';
import { space } from '../../theme';
import { Button, confirm, ErrorNotice, toast } from '../controls';

export default function ArticleActions({
  article,
}: {
  article: Article;
}): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const remove = useRemoveArticle();

  async function askToRemove(): Promise<void> {
    const sure = await confirm({
      title: t('remove.title'),
      message: t('remove.message', { title: article.title }),
      confirmLabel: t('remove.action'),
      danger: true,
    });
    if (!sure) return;
    remove.mutate(article, {
      onSuccess() {
        toast(t('remove.done'));
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <ErrorNotice error={remove.error} />
      <View style={styles.row}>
        <Button
          compact
          variant="outline"
          icon="pen"
          label={t('article.edit')}
          style={styles.action}
          onPress={() =>
            navigation.navigate('ArticleEditor', { articleId: article.id })
          }
        />
        <Button
          compact
          variant="outline"
          icon="trash"
          label={t('remove.action')}
          busy={remove.isPending}
          style={styles.action}
          onPress={askToRemove}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inner },
  action: { flexGrow: 1, minWidth: '45%' },
});
