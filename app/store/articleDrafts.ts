import type { ArticleText } from '@pestwatch/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { persistedIn } from './storage';

export interface ArticleDraft {
  /** One id for every try at publishing, so that a retry makes no second article. */
  id: string;
  /** The fields that differ from the published article, or from a blank one. */
  changes: Partial<ArticleText>;
  /** The version that a correction was started on. */
  baseVersion?: number;
}

/** What editors have typed and not yet published, by account and article. */
type ArticleDrafts = Partial<Record<string, ArticleDraft>>;

export const useArticleDrafts = create<ArticleDrafts>()(
  persist(() => ({}), {
    name: 'articleDrafts',
    version: 1,
    storage: persistedIn<ArticleDrafts>(),
  }),
);

/** A draft with no changes is dropped. */
export function keepArticleDraft(key: string, draft?: ArticleDraft): void {
  const hasChanges = draft && Object.keys(draft.changes).length > 0;
  useArticleDrafts.setState({ [key]: hasChanges ? draft : undefined });
}
