import { useWindowDimensions, type TextStyle } from 'react-native';

/** How many times larger than standard the user has set their text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/**
 * The style of text that follows the user's setting. A phone enlarges it by
 * itself, and takes the cap from `maxFontSizeMultiplier`.
 */
export function textSize(
  fontSize: number,
  lineHeight?: number,
  _mostScale?: number,
): TextStyle {
  return { fontSize, lineHeight };
}
