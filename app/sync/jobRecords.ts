import {
  hasWork,
  IDLE,
  localFiles,
  rebaseLayers,
  withActivity,
  type Activity,
  type LocalJob,
  type StoredJob,
} from './localJob';
import { upgraded } from './upgrade';
import { keyPrefix } from './storageKeys';
import type { QueuePorts, QueueScope } from './ports';

const storedNames = (job: StoredJob | undefined): string[] =>
  job ? localFiles(job).map(file => file.storedName) : [];

/** The jobs that have unsent work or an open form: in memory, and one stored record each. */
export class JobRecords {
  private readonly jobs = new Map<string, LocalJob>();
  private readonly openForms = new Set<string>();
  private readonly prefix: string;
  private listed: LocalJob[] | null = null;

  constructor(
    scope: QueueScope,
    private readonly ports: Pick<QueuePorts, 'storage' | 'files'>,
    private readonly onChange: () => void,
  ) {
    this.prefix = keyPrefix(scope);
    for (const id of this.namesUnder('job/')) this.load(id);
    const interrupted = this.interruptedForm();
    if (interrupted) this.openForms.add(interrupted);
    this.emptyTrash(this.namesUnder('trash/'));
  }

  get(id: string): LocalJob | undefined {
    return this.jobs.get(id);
  }

  all(): LocalJob[] {
    return [...this.jobs.values()];
  }

  /** The jobs with work, as of the last change other than a keystroke or upload progress. */
  list(): LocalJob[] {
    return (this.listed ??= this.all().filter(hasWork));
  }

  put(changed: LocalJob, { minor = false } = {}): void {
    const job = rebaseLayers(changed);
    if (!hasWork(job) && !this.openForms.has(job.id)) return this.drop(job.id);
    const before = this.jobs.get(job.id);
    const { activity: _activity, ...record } = job;
    const kept = storedNames(job);
    const released = storedNames(before).filter(name => !kept.includes(name));
    const stored = this.attempt(() => {
      this.noteTrash(released);
      this.write(`job/${job.id}`, JSON.stringify(record));
    });
    this.jobs.set(job.id, withActivity(job, { storageFull: !stored }));
    if (stored) this.emptyTrash(released);
    this.announce(minor && before !== undefined && hasWork(before));
  }

  update(id: string, change: (job: LocalJob) => LocalJob): void {
    const job = this.jobs.get(id);
    if (job) this.put(change(job));
  }

  setActivity(id: string, change: Partial<Activity>): void {
    const job = this.jobs.get(id);
    if (!job) return;
    this.jobs.set(id, withActivity(job, change));
    this.announce(true);
  }

  drop(id: string): void {
    const released = storedNames(this.jobs.get(id));
    this.attempt(() => this.noteTrash(released));
    this.jobs.delete(id);
    if (this.attempt(() => this.erase(`job/${id}`))) this.emptyTrash(released);
    this.announce(false);
  }

  /** Until a record has it, a new file counts as trash, so a kill while it is copied leaks nothing. */
  expectFile(name: string): void {
    this.attempt(() => this.noteTrash([name]));
  }

  keepFile(name: string): void {
    this.attempt(() => this.erase(`trash/${name}`));
  }

  /** Keeps the job's record, even once it is synced, until its form is left. */
  holdOpen(id: string): void {
    this.openForms.add(id);
  }

  markInUse(id: string): void {
    if (this.read('form') !== id) this.attempt(() => this.write('form', id));
  }

  release(id: string): void {
    this.openForms.delete(id);
    if (this.read('form') === id) this.attempt(() => this.erase('form'));
    this.update(id, job => withActivity(job, { debounceUntil: 0 }));
  }

  /** The job whose form was changed and never left. */
  interruptedForm(): string | undefined {
    const id = this.read('form');
    return id && this.jobs.has(id) ? id : undefined;
  }

  private load(id: string): void {
    try {
      const record = JSON.parse(this.read(`job/${id}`) ?? '') as StoredJob;
      const job = rebaseLayers({ ...upgraded(record), activity: IDLE });
      if (hasWork(job) || this.read('form') === id) this.jobs.set(id, job);
      else this.erase(`job/${id}`);
    } catch {
      // A record that cannot be read stays as it is, and the others still load.
    }
  }

  /** Files are noted before their record lets go of them, so a kill in between leaks none. */
  private noteTrash(names: string[]): void {
    for (const name of names) this.write(`trash/${name}`, '1');
  }

  private emptyTrash(names: string[]): void {
    if (names.length === 0) return;
    const inUse = new Set(this.all().flatMap(storedNames));
    for (const name of names) {
      const removal = inUse.has(name)
        ? Promise.resolve()
        : this.ports.files.remove(name);
      // One that fails stays in the trash until the next launch.
      removal.then(() => this.erase(`trash/${name}`)).catch(() => undefined);
    }
  }

  /** A full phone must not stop the work: it goes on in memory, and can still be sent. */
  private attempt(store: () => void): boolean {
    try {
      store();
      return true;
    } catch {
      return false;
    }
  }

  private announce(minor: boolean): void {
    if (!minor) this.listed = null;
    this.onChange();
  }

  private namesUnder(folder: string): string[] {
    const start = this.prefix + folder;
    return this.ports.storage
      .getAllKeys()
      .filter(key => key.startsWith(start))
      .map(key => key.slice(start.length));
  }

  private read(name: string): string | undefined {
    return this.ports.storage.getString(this.prefix + name);
  }

  private write(name: string, value: string): void {
    this.ports.storage.set(this.prefix + name, value);
  }

  private erase(name: string): void {
    this.ports.storage.remove(this.prefix + name);
  }
}
