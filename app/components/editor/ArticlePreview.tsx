import type { ArticleText } from '@pestwatch/contract';
import { useDeferredValue, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '../controls';
import ArticleBody from '../news/ArticleBody';

export default function ArticlePreview({
  control,
}: {
  control: Control<ArticleText>;
}): ReactElement | null {
  const { t } = useTranslation('editor');
  const markdown = useDeferredValue(
    useWatch({ control, name: 'bodyMarkdown' }),
  );
  if (!markdown.trim()) return null;
  return (
    <Section title={t('article.preview')}>
      <ArticleBody markdown={markdown} />
    </Section>
  );
}
