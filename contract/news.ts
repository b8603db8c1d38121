import { z } from 'zod';
import { requiredText, timestamp, uuid } from './fields';
import { LIMITS } from './limits';

/** With the device's own `id`, a repeat makes no second article. */
export const articleInput = z.object({
  id: uuid.optional(),
  title: requiredText(LIMITS.titleChars, 'Enter a title.'),
  summary: requiredText(LIMITS.summaryChars, 'Enter a summary.'),
  bodyMarkdown: requiredText(LIMITS.articleChars, 'Write the article.'),
});
export type ArticleInput = z.infer<typeof articleInput>;

export const article = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  bodyMarkdown: z.string(),
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  publishedAt: timestamp,
  authorId: z.string().nullable(),
});
export type Article = z.infer<typeof article>;
