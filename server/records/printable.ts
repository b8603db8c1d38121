import { readFileSync } from 'node:fs';
import { create } from 'fontkit';
import type { Font } from 'fontkit';
import { distPath } from '../paths';

/** Noto Sans has Latin, with Vietnamese, and Greek and Cyrillic. The build copies it, with its licence. */
export const FONT_FILES = {
  regular: readFileSync(distPath('NotoSans_400Regular.ttf')),
  bold: readFileSync(distPath('NotoSans_600SemiBold.ttf')),
};

const fonts = Object.values(FONT_FILES).map(file => create(file) as Font);

const codeOf = (codePoint: number): string =>
  `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;

/** The text as the report can print it. A character that the font lacks becomes its Unicode number. */
export function printable(typed: string): { text: string; complete: boolean } {
  let complete = true;
  const text = typed
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\n -~]/gu, character => {
      const codePoint = character.codePointAt(0) ?? 0;
      if (fonts.every(font => font.hasGlyphForCodePoint(codePoint)))
        return character;
      complete = false;
      return codeOf(codePoint);
    });
  return { text, complete };
}
