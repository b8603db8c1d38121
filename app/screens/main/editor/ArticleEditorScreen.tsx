import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticle } from '../../../api/news';
import { QueryView, Screen } from '../../../components/controls';
import ArticleForm from '../../../components/editor/ArticleForm';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import type { ScreenProps } from '../../../types/navigation';

export default function ArticleEditorScreen({
  route,
}: ScreenProps<'ArticleEditor'>): ReactElement {
  const { t } = useTranslation('editor');
  const articleId = route.params?.articleId;
  const query = useArticle(articleId);
  useScreenTitle(t(articleId ? 'article.correctTitle' : 'home.write'));

  if (!articleId || query.data)
    return <ArticleForm key={articleId} article={query.data} />;
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
