export interface ArticleRow {
  id: string;
  title: string;
  summary: string;
  bodyMarkdown: string;
  imageKey: string | null;
  imageMime: string | null;
  publishedAt: string;
  authorId: string | null;
}

export interface NewsTables {
  articles: ArticleRow;
}
