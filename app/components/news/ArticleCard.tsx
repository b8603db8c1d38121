import type { Article } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInstantDay } from '../../locales/dates';
import { radius, space, useTheme } from '../../theme';
import { ServerImage, Text, Touchable } from '../controls';

export default function ArticleCard({
  article,
}: {
  article: Article;
}): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <View style={styles.words}>
        <Text variant="caption" tone="muted">
          {formatInstantDay(article.publishedAt)}
        </Text>
        <Text variant="title">{article.title}</Text>
        <Text variant="caption" tone="muted" numberOfLines={3}>
          {article.summary}
        </Text>
      </View>
      {!!article.thumbnailUrl && (
        <ServerImage url={article.thumbnailUrl} style={styles.thumbnail} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: space.gutter,
    padding: space.gutter,
    borderRadius: radius.block,
  },
  words: { flex: 1, gap: 2 },
  thumbnail: { width: 96, height: 96, borderRadius: radius.tile },
});
