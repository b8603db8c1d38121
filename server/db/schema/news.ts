export interface ArticleRow {
  id: string;
  title: string;
  summary: string;
  bodyMarkdown: string;
  imageKey: string | null;
  imageMime: string | null;
  publishedAt: string;
  authorId: string | null;
  version: number;
}

export interface NewsTables {
  articles: ArticleRow;
  removedArticles: { id: string };
}
