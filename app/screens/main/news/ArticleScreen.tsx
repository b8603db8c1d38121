import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useArticle } from '../../../api/news';
import {
  QueryView,
  Screen,
  ServerImage,
  Text,
} from '../../../components/controls';
import ArticleBody from '../../../components/news/ArticleBody';
import { formatInstantDay } from '../../../locales/dates';
import { radius, space } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';

export default function ArticleScreen({
  route,
}: ScreenProps<'Article'>): ReactElement {
  const { t } = useTranslation('news');
  const query = useArticle(route.params.articleId);
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ title, summary, bodyMarkdown, imageUrl, publishedAt }) => (
          <>
            {!!imageUrl && (
              <ServerImage
                url={imageUrl}
                label={t('picture', { title })}
                style={styles.picture}
              />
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
  picture: { aspectRatio: 16 / 9, borderRadius: radius.block },
  lead: { gap: space.inner },
});
