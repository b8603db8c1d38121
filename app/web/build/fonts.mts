import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { globSync } from 'tinyglobby';
import type { Plugin } from 'vite';

const APP = path.resolve(import.meta.dirname, '../..');
const OUTPUT = `${APP}/web/small.generated.fonts`;
const ICONS = `${APP}/../node_modules/@react-native-vector-icons/fontawesome6`;

const DEVANAGARI = /[\u0900-\u097f]/;
/** Poppins draws Latin and Devanagari. A browser takes other scripts from the system's fonts. */
const ALL_BUT_DEVANAGARI = Array.from({ length: 0x2600 }, (_, code) =>
  String.fromCharCode(code),
)
  .filter(letter => !DEVANAGARI.test(letter))
  .join('');

/** Every quoted word in the app and the catalogue. The names of the icons in use are among them. */
async function quotedWords(): Promise<Set<string>> {
  const files = globSync(['app/**/*.{ts,tsx}', 'contract/*.ts'], {
    cwd: path.dirname(APP),
    ignore: ['**/node_modules', 'app/{android,ios}', '**/*.generated.*'],
    absolute: true,
  });
  const sources = await Promise.all(files.map(file => readFile(file, 'utf8')));
  return new Set(sources.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
}

/** Reads one of the icon library's JSON files without the unused icons. It maps names to code points, or styles to lists of names. */
async function readUsed(file: string, used: Set<string>): Promise<object> {
  const entries = Object.entries(JSON.parse(await readFile(file, 'utf8')));
  return Object.fromEntries(
    entries.flatMap(([key, value]) => {
      if (Array.isArray(value))
        return [[key, value.filter(name => used.has(name))]];
      return used.has(key) ? [[key, value]] : [];
    }),
  );
}

async function writeSubset(font: string, text: string): Promise<void> {
  await writeFile(
    `${OUTPUT}/${path.basename(font, '.ttf')}.woff2`,
    await subsetFont(await readFile(font), text, { targetFormat: 'woff2' }),
  );
}

/** Writes the small fonts that page.css names, and drops the names of the icons that they lack. */
export function subsetFonts(): Plugin {
  let used: Set<string>;
  return {
    name: 'subset-fonts',
    enforce: 'pre',
    async buildStart() {
      used = await quotedWords();
      await mkdir(OUTPUT, { recursive: true });
      for (const font of globSync('assets/fonts/*.ttf', {
        cwd: APP,
        absolute: true,
      }))
        await writeSubset(font, ALL_BUT_DEVANAGARI);
      const codes = await readUsed(
        `${ICONS}/glyphmaps/FontAwesome6.json`,
        used,
      );
      for (const style of ['Solid', 'Regular'])
        await writeSubset(
          `${ICONS}/fonts/FontAwesome6_${style}.ttf`,
          String.fromCodePoint(...Object.values(codes)),
        );
    },
    load: {
      filter: { id: /\/glyphmaps\/\w+\.json$/ },
      handler: async file => JSON.stringify(await readUsed(file, used)),
    },
  };
}
