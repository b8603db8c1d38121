import type { ReactElement } from 'react';
import { Section, StatRow } from '../controls';

export interface Effect {
  icon: string;
  text: string;
  /** Something that stays as it is. */
  kept?: boolean;
}

interface Props {
  title: string;
  effects: Effect[];
}

/** What an action takes away, and what it leaves. */
export default function EffectList({ title, effects }: Props): ReactElement {
  return (
    <Section title={title}>
      {effects.map(({ icon, text, kept }) => (
        <StatRow
          key={text}
          leadingIcon={icon}
          value={text}
          tone={kept ? 'accent' : 'danger'}
        />
      ))}
    </Section>
  );
}
