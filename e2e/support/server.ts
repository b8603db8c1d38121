import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const BUILT_COMMAND = resolve(import.meta.dirname, '../../dist/pestwatch.js');

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** Runs the built `pestwatch serve`. Unless DATA_DIR is given, it gets a new folder that `stop` removes. */
export async function startServer(
  settings: Record<string, string> = {},
  command = BUILT_COMMAND,
) {
  const dataDir =
    settings.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'pestwatch-')));
  const env = {
    PATH: process.env.PATH,
    TZ: 'UTC',
    PORT: '0',
    BILLING: 'local',
    RATE_LIMITS: 'off',
    DATA_DIR: dataDir,
    ...settings,
  };
  const child = spawn(process.execPath, [command, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');

  let output = '';
  const url = await new Promise<string>((ready, failed) => {
    let address: string | undefined;
    const read = (chunk: Buffer) => {
      output += chunk;
      address ??= output.match(/(http:\/\/127\.0\.0\.1:\d+)\D/)?.[1];
      if (address) ready(address);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.on('close', () =>
      failed(new Error(`The server did not start:\n${output}`)),
    );
  });

  const run = (args: string[]) =>
    promisify(execFile)(process.execPath, [command, ...args], { env });

  return {
    url,
    dataDir,
    pid: child.pid!,
    output: () => output,

    run,

    async cli(args: string[], stdin = '') {
      const running = run(args);
      running.child.stdin!.end(stdin);
      return (await running).stdout;
    },

    /** The outbox's messages, oldest first. */
    async mails() {
      const outbox = join(dataDir, 'outbox');
      const names = (await readdir(outbox)).sort();
      return Promise.all(
        names.map(name => readFile(join(outbox, name), 'utf8')),
      );
    },

    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
      if (!settings.DATA_DIR) await rm(dataDir, { recursive: true });
    },
  };
}
