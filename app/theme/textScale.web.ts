import { useSyncExternalStore } from 'react';
import type { TextStyle } from 'react-native';

/** A browser's text size setting is the size of 1rem. */
const STANDARD_REM = 16;

const measure = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  STANDARD_REM;

let scale = measure();
const listeners = new Set<() => void>();

// No event tells of a changed setting, but a box 1rem wide changes with it.
const ruler = document.createElement('div');
ruler.style.cssText = 'position: fixed; width: 1rem';
document.body.append(ruler);
new ResizeObserver(() => {
  scale = measure();
  listeners.forEach(listener => listener());
}).observe(ruler);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => scale);
}

export function textSize(
  fontSize: number,
  lineHeight?: number,
  mostScale?: number,
): TextStyle {
  function length(points: number): string {
    const scaled = `${points / STANDARD_REM}rem`;
    return mostScale ? `min(${scaled}, ${points * mostScale}px)` : scaled;
  }
  // react-native-web takes CSS lengths, which React Native's types leave out.
  return {
    fontSize: length(fontSize),
    lineHeight: lineHeight && length(lineHeight),
  } as unknown as TextStyle;
}
