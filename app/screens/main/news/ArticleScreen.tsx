import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCode } from '../../../api/errors';
import { useArticle } from '../../../api/news';
import {
  EmptyState,
  QueryView,
  Screen,
  Text,
} from '../../../components/controls';
import ArticleActions from '../../../components/editor/ArticleActions';
import ArticleBody from '../../../components/news/ArticleBody';
import ArticlePicture from '../../../components/news/ArticlePicture';
import { formatInstantDay } from '../../../locales/dates';
import { useMe } from '../../../store/session';
import { space } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';

export default function ArticleScreen({
  route,
}: ScreenProps<'Article'>): ReactElement {
  const { t } = useTranslation('news');
  const query = useArticle(route.params.articleId);
  const isEditor = useMe().user.role === 'editor';

  if (hasCode(query.error, 'not_found')) {
    return (
      <Screen>
        <EmptyState
          icon="newspaper"
          title={t('removed.title')}
          message={t('removed.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      onRefresh={query.refetch}
      footer={
        isEditor &&
        query.data && (
          <ArticleActions key={query.data.id} article={query.data} />
        )
      }
    >
      <QueryView query={query}>
        {({ title, summary, bodyMarkdown, imageUrl, publishedAt }) => (
          <>
            {!!imageUrl && (
              <ArticlePicture url={imageUrl} label={t('picture', { title })} />
            )}
            <View style={styles.lead}>
              <Text variant="caption" tone="muted">
                {formatInstantDay(publishedAt)}
              </Text>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text tone="muted">{summary}</Text>
            </View>
            <ArticleBody markdown={bodyMarkdown} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { gap: space.inner },
});
