import { setImmediate, setTimeout } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import { codeOf } from './faults';

const LOCK_RETRY_MS = 2;
export const LOCK_TIMEOUT_MS = 10_000;

interface Writer {
  work: () => unknown;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/**
 * Lets the writes that arrive together share one commit, and so one wait for the disk.
 * Each has a savepoint and fails alone. None is confirmed, or seen by a reader, before that commit.
 * A refusal waits for it too, because it may rest on an earlier write in the group, as a 409 for a stale version does.
 */
export class GroupCommit {
  private waiting: Writer[] = [];
  private draining: Promise<void> | undefined;
  private openGroup: Promise<void> | undefined;
  private readonly control: Record<
    'savepoint' | 'release' | 'undo' | 'commit',
    Sqlite.Statement
  >;

  constructor(private readonly sqlite: Sqlite.Database) {
    this.control = {
      savepoint: sqlite.prepare('savepoint writer'),
      release: sqlite.prepare('release writer'),
      undo: sqlite.prepare('rollback to writer'),
      commit: sqlite.prepare('commit'),
    };
  }

  async read<Result>(work: () => Result): Promise<Result> {
    while (this.openGroup) await this.openGroup;
    return work();
  }

  /** `work` has the connection to itself. The promise resolves once what it wrote is on disk. */
  write<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ work, resolve, reject } as Writer);
      this.draining ??= this.drain();
    });
  }

  async close(): Promise<void> {
    await this.draining;
    this.sqlite.close();
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      // Every request that has already arrived gets as far as its write.
      await setImmediate();
      const deadline = performance.now() + LOCK_TIMEOUT_MS;
      try {
        while (!this.tryToBegin(deadline)) await setTimeout(LOCK_RETRY_MS);
        await (this.openGroup = this.runGroup(this.waiting.splice(0)));
      } catch (error) {
        for (const writer of this.waiting.splice(0)) writer.reject(error);
      }
      this.openGroup = undefined;
    }
    this.draining = undefined;
  }

  /** While another process holds the write lock, this one waits without blocking, and goes on serving reads. */
  private tryToBegin(deadline: number): boolean {
    try {
      this.sqlite.exec('pragma busy_timeout = 0; begin immediate');
      return true;
    } catch (error) {
      if (
        codeOf(error).startsWith('SQLITE_BUSY') &&
        performance.now() < deadline
      )
        return false;
      throw error;
    } finally {
      this.sqlite.exec(`pragma busy_timeout = ${LOCK_TIMEOUT_MS}`);
    }
  }

  private async runGroup(writers: Writer[]): Promise<void> {
    const { savepoint, release, undo, commit } = this.control;
    const answers: (() => void)[] = [];
    try {
      for (const writer of writers) {
        savepoint.run();
        try {
          const result = await writer.work();
          answers.push(() => writer.resolve(result));
        } catch (error) {
          // Some faults, such as a full disk, make SQLite undo the whole group.
          if (!this.sqlite.inTransaction) throw error;
          undo.run();
          answers.push(() => writer.reject(error));
        }
        release.run();
      }
      commit.run();
      for (const answer of answers) answer();
    } catch (error) {
      for (const writer of writers) writer.reject(error);
      if (this.sqlite.inTransaction) this.sqlite.exec('rollback');
    }
  }
}
