import { Fragment, type ReactElement } from 'react';
import { usePrompts } from './prompts';

export default function PromptHost(): ReactElement {
  const prompt = usePrompts(state => state.waiting[0]);
  return <Fragment key={prompt?.id}>{prompt?.element}</Fragment>;
}
