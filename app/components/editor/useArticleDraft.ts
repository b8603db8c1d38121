import { zodResolver } from '@hookform/resolvers/zod';
import {
  articleText,
  type Article,
  type ArticleText,
} from '@pestwatch/contract';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { changedFields } from '../../api/changedFields';
import { newUuid } from '../../device/uuid';
import { keepArticleDraft, useArticleDrafts } from '../../store/articleDrafts';
import { accountKey, useSession } from '../../store/session';

const BLANK: ArticleText = { title: '', summary: '', bodyMarkdown: '' };

const FIRST_VERSION = 1;

interface DraftForm {
  form: UseFormReturn<ArticleText>;
  id: string;
  baseVersion: number | undefined;
  /** The form opened with text that was kept from an earlier visit. */
  restored: boolean;
  hasChanges: boolean;
  changesIn: (text: ArticleText) => Partial<ArticleText>;
  discard: () => void;
  /** Moves a new article's text to a correction, once that article turns out to be published. */
  keepAsCorrection: (published: Article) => void;
}

/** The form for a new article or a correction. Its text stays on the device until it is sent or discarded. */
export function useArticleDraft(article?: Article): DraftForm {
  const account = useSession(({ session }) => session && accountKey(session));
  const keyOf = (articleId = 'new'): string => `${account} ${articleId}`;
  const [{ key, base, kept, id, baseVersion }] = useState(() => {
    const draftKey = keyOf(article?.id);
    const draft = useArticleDrafts.getState()[draftKey];
    return {
      key: draftKey,
      base: article ?? BLANK,
      kept: draft?.changes,
      id: article?.id ?? draft?.id ?? newUuid(),
      baseVersion: draft?.baseVersion ?? article?.version,
    };
  });
  const form = useForm<ArticleText>({
    resolver: zodResolver(articleText),
    defaultValues: { ...base, ...kept },
  });

  const stopKeeping = useRef(() => {});
  useEffect(() => {
    stopKeeping.current = form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        keepArticleDraft(key, {
          id,
          baseVersion,
          changes: changedFields(base, values),
        }),
    });
    return stopKeeping.current;
  }, [form, key, id, base, baseVersion]);

  function discard(): void {
    stopKeeping.current();
    keepArticleDraft(key);
  }

  return {
    form,
    id,
    baseVersion,
    restored: kept !== undefined,
    hasChanges: useArticleDrafts(drafts => drafts[key] !== undefined),
    changesIn: text => changedFields(base, text),
    discard,
    keepAsCorrection(published) {
      keepArticleDraft(keyOf(id), {
        id,
        baseVersion: FIRST_VERSION,
        changes: changedFields<ArticleText>(published, form.getValues()),
      });
      discard();
    },
  };
}
