import type { Plugin } from 'vite';

/** The scripts that a browser loads after sign-in. A module goes in the first that it matches. */
const CHUNKS = {
  map: /\/app\/components\/map\/MapCanvas\.tsx$/,
  editor: /\/app\/screens\/main\/editor\/\w+Screen\.tsx$/,
  business:
    /\/app\/screens\/main\/(report\/|jobs\/|stats\/|home\/Business|team\/Team)\w*Screen\.tsx$/,
  common:
    /\/app\/(screens\/(?!auth\/(SignIn|SignUp|PasswordReset)).*Screen|navigation\/(Tabs|Background|CrashNotice))\.tsx$/,
};
export type Chunk = keyof typeof CHUNKS;

const chunkOf = (id: string): Chunk | undefined =>
  (Object.keys(CHUNKS) as Chunk[]).find(name => CHUNKS[name].test(id));

const STAND_IN = '\0on-demand:';

/**
 * Replaces each import of a screen, or of the map, with a stand-in that loads
 * it when needed. The source keeps its plain imports, which phones use.
 */
export function splitIntoChunks(): Plugin {
  // A chunk takes its modules' dependencies, unless an earlier one has them.
  const order: Chunk[] = ['common', 'business', 'editor', 'map'];
  const groups = [
    // What sign-in needs stays in the first script.
    { name: 'index', tags: ['$initial' as const] },
    ...order.map(name => ({
      name,
      test: (id: string) => !id.startsWith(STAND_IN) && chunkOf(id) === name,
    })),
  ];
  return {
    name: 'split-into-chunks',
    apply: 'build',
    enforce: 'pre',
    config: () => ({
      build: {
        rolldownOptions: {
          output: { codeSplitting: { groups } },
          // Otherwise importing one control from the folder's index loads them all.
          treeshake: {
            moduleSideEffects: [
              { test: /\/app\/components\/controls\//, sideEffects: false },
            ],
          },
        },
      },
    }),
    resolveId: {
      filter: { id: /^\..*(Screen|Tabs|Background|CrashNotice|MapCanvas)$/ },
      async handler(source, importer) {
        const file = await this.resolve(source, importer);
        return file && chunkOf(file.id) ? `${STAND_IN}${file.id}` : file;
      },
    },
    load: {
      filter: { id: new RegExp(`^${STAND_IN}`) },
      handler(id) {
        const file = id.slice(STAND_IN.length);
        return {
          moduleType: 'js',
          code: `import { onDemand } from '/onDemand';
            export default onDemand('${chunkOf(file)}', () => import(${JSON.stringify(file)}), ${file.endsWith('Background.tsx')});`,
        };
      },
    },
  };
}
