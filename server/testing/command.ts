import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { API_PREFIX } from '../http/routes';
import { distPath } from '../paths';
import { createScratch } from './scratch';

export type Env = Record<string, string | undefined>;

/** Settings for an empty data folder and database, which last as long as the running test. */
export async function freshEnv() {
  const { dataDir, databaseUrl, remove } = await createScratch();
  onTestFinished(remove);
  return { DATA_DIR: dataDir, DATABASE_URL: databaseUrl, PORT: '0' };
}

const launch = (env: Env, args: string[], cwd?: string) =>
  spawn(process.execPath, [distPath('pestwatch.js'), ...args], { env, cwd });

/** Runs the built command to its end. */
export async function run(
  env: Env,
  args: string[],
  { input = '', cwd }: { input?: string; cwd?: string } = {},
) {
  const child = launch(env, args, cwd);
  child.stdin.end(input);
  const [out, err, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { out, err, status };
}

/** Starts the built server for the running test. */
export async function serve(env: Env) {
  const child = launch(env, ['serve']);
  const errors = text(child.stderr);
  const exited = once(child, 'exit').then(([status]) => status as number);
  const stop = () => (child.kill(), exited);
  onTestFinished(async () => void (await stop()));

  const [line] = await Promise.race([
    once(child.stdout, 'data'),
    errors.then(why => Promise.reject(new Error(why))),
  ]);
  const url = new URL(/http\S+/.exec(String(line))?.[0] ?? '');

  const send = (method: string, path: string, token = '', body?: object) =>
    fetch(
      new URL(path.startsWith(API_PREFIX) ? path : API_PREFIX + path, url),
      {
        method,
        body: body instanceof FormData ? body : JSON.stringify(body),
        headers: {
          authorization: `Bearer ${token}`,
          ...(!(body instanceof FormData) && {
            'content-type': 'application/json',
          }),
        },
      },
    );
  const call = async <Body>(...request: Parameters<typeof send>) =>
    (await (await send(...request)).json()) as Body;
  return { url, errors, stop, send, call };
}
