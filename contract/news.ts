import { z } from 'zod';
import {
  queryNumber,
  recordVersion,
  requiredText,
  timestamp,
  uuid,
} from './fields';
import { LIMITS } from './limits';

export const articleText = z.object({
  title: requiredText(LIMITS.titleChars, 'Enter a title.'),
  summary: requiredText(LIMITS.summaryChars, 'Enter a summary.'),
  bodyMarkdown: requiredText(LIMITS.articleChars, 'Write the article.'),
});
export type ArticleText = z.infer<typeof articleText>;

/** `pictureId` is from `PUT /news/pictures`. Null means no picture. */
const articleContent = articleText.extend({ pictureId: uuid.nullish() });

/** With the device's own `id`, a repeat makes no second article. */
export const articleInput = articleContent.extend({ id: uuid.optional() });
export type ArticleInput = z.infer<typeof articleInput>;

/** With `baseVersion`, only the article as the editor saw it is corrected. */
export const articleChange = articleContent
  .extend({ baseVersion: recordVersion })
  .partial();
export type ArticleChange = z.infer<typeof articleChange>;

export const articleRemoval = z.object({
  baseVersion: queryNumber(recordVersion).optional(),
});

export const uploadedPicture = z.object({ pictureId: z.string() });
export type UploadedPicture = z.infer<typeof uploadedPicture>;

export const article = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  bodyMarkdown: z.string(),
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  publishedAt: timestamp,
  authorId: z.string().nullable(),
  /** 1 as published, and one more for each correction. */
  version: z.number(),
});
export type Article = z.infer<typeof article>;
