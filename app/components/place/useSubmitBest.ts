import type { Place } from '@pestwatch/contract';
import { useEffect, useState } from 'react';
import type { Suggestions } from './useSuggestions';

/** The handler for Enter: picks the best match of the text, as soon as it arrives. More typing cancels it. */
export function useSubmitBest(
  text: string,
  { places: [best], busy }: Suggestions,
  onPick: (place: Place) => void,
): () => void {
  const [submitted, setSubmitted] = useState<string | null>(null);
  useEffect(() => {
    if (submitted === null || (submitted === text && busy)) return;
    setSubmitted(null);
    if (submitted === text && best) onPick(best);
  }, [submitted, text, busy, best, onPick]);
  return () => setSubmitted(text);
}
