import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewsFeed } from '../../../api/news';
import {
  EmptyState,
  PagedList,
  Screen,
  Text,
} from '../../../components/controls';
import ArticleCard from '../../../components/news/ArticleCard';

export default function NewsFeedScreen(): ReactElement {
  const { t } = useTranslation('news');
  const feed = useNewsFeed();
  return (
    <Screen scroll={false} padded={false}>
      <PagedList
        query={feed}
        renderItem={article => <ArticleCard article={article} />}
        header={
          <Text role="heading" variant="heading">
            {t('heading')}
          </Text>
        }
        empty={
          <EmptyState
            icon="newspaper"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
