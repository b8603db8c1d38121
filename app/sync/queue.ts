import {
  EMPTY_JOB,
  fieldsOf,
  sameJobFields,
  type Job,
  type JobFields,
} from '@pestwatch/contract';
import { withRepeatedSave } from './answers';
import { isOlder } from './jobListing';
import { JobRecords } from './jobRecords';
import {
  hasWork,
  localJobOf,
  noChanges,
  rebaseLayers,
  shownFields,
  withActivity,
  type DraftAction,
  type LocalJob,
  type QueuedFile,
} from './localJob';
import type { Part } from './merge';
import type { QueuePorts, QueueScope } from './ports';
import { Sender } from './sender';
import { withServerJob } from './serverCopy';
import {
  changesOnlyType,
  copiedAsNew,
  retried,
  saved,
  withAction,
  withChoice,
  withFields,
  withFile,
  withoutFile,
  withQueuedFile,
  type Choice,
} from './userChanges';

const TYPING_PAUSE_MS = 1_500;

interface WhileAdding {
  left?: boolean;
  saved?: boolean;
}

/** One account's unsent work in one business. Every change is stored before its call returns. */
export class JobQueue {
  readonly sender: Sender;
  private readonly records: JobRecords;
  private readonly listeners = new Set<() => void>();
  /** Open forms that nobody has changed, beyond a new report's type. They are neither stored nor sent. */
  private readonly untouched = new Map<string, LocalJob>();
  /** Jobs whose picked files are still being copied in, and whether their form was left or saved meanwhile. */
  private readonly adding = new Map<string, WhileAdding>();
  /** Ids of the files attached since launch. */
  private readonly attached = new Set<string>();

  constructor(
    scope: QueueScope,
    private readonly ports: QueuePorts,
  ) {
    this.records = new JobRecords(scope, ports, () => this.announce());
    this.sender = new Sender(this.records, ports.clock);
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  list = (): LocalJob[] => this.records.list();

  get(id: string): LocalJob | undefined {
    return this.records.get(id) ?? this.untouched.get(id);
  }

  /** A new report that is not a draft yet. Leaving its form leaves nothing. */
  isUnstarted(id: string): boolean {
    return this.untouched.get(id)?.server === null;
  }

  /** An unstarted report with nothing in it but its date. */
  isBlank(id: string): boolean {
    const job = this.untouched.get(id);
    if (job?.server !== null) return false;
    return sameJobFields({ ...shownFields(job), jobDate: null }, EMPTY_JOB);
  }

  interruptedForm(): string | undefined {
    return this.records.interruptedForm();
  }

  openNew(id: string, defaults: Partial<JobFields>): void {
    this.holdOpen(id);
    if (this.get(id)) return;
    this.untouched.set(id, withFields(this.blank(id, null), defaults));
    this.announce();
  }

  /** Opens a job's form, or brings an open one up to date with a fresher copy. */
  open(id: string, server: Job | undefined): void {
    this.holdOpen(id);
    if (!server) return;
    if (this.records.get(id)) return this.refresh(server);
    this.untouched.set(id, this.blank(id, server));
    this.announce();
  }

  /** Merges a fetched copy into the job's unsent work, if it has any. */
  refresh(server: Job): void {
    const job = this.records.get(server.id);
    if (job && !job.sent && !isOlder(server, job.server))
      this.apply(job.id, () => withServerJob(job, server));
  }

  close(id: string): void {
    if (this.adding.has(id)) return this.noteWhileAdding(id, { left: true });
    this.untouched.delete(id);
    this.records.release(id);
    this.sender.schedule();
  }

  edit(id: string, patch: Partial<JobFields>): void {
    const job = this.untouched.get(id);
    if (
      job &&
      this.isUnstarted(id) &&
      changesOnlyType(shownFields(job), patch)
    ) {
      this.untouched.set(id, withFields(job, patch));
      return this.announce();
    }
    const debounceUntil = this.ports.clock.now() + TYPING_PAUSE_MS;
    this.applyInForm(
      id,
      job => withActivity(withFields(job, patch), { debounceUntil }),
      { minor: true },
    );
  }

  isAddingFiles(id: string): boolean {
    return this.adding.has(id);
  }

  /** Scaling photos takes seconds. The job stays open for them, even if its form is left. */
  async addFiles(
    id: string,
    pickAndAttach: () => Promise<void>,
  ): Promise<void> {
    if (this.adding.has(id)) return;
    this.adding.set(id, {});
    this.announce();
    try {
      await pickAndAttach();
    } finally {
      const left = this.adding.get(id)?.left;
      this.adding.delete(id);
      if (left) this.close(id);
      this.announce();
    }
  }

  /** Call before copying a file into the app's own storage. */
  expectFile(storedName: string): void {
    this.records.expectFile(storedName);
  }

  /** The file must already be in the app's own storage. */
  attach(id: string, file: Omit<QueuedFile, 'refusal'>): void {
    const add = this.adding.get(id)?.saved ? withQueuedFile : withFile;
    this.applyInForm(id, job => add(job, { ...file, refusal: null }));
    this.attached.add(file.id);
    this.records.keepFile(file.storedName);
  }

  detach(id: string, fileId: string): void {
    this.apply(id, job => retried(withoutFile(job, fileId), fileId));
  }

  /** The user pressed Save: everything goes out now, held changes included. */
  save(id: string): void {
    this.noteWhileAdding(id, { saved: true });
    this.apply(id, saved);
    this.sender.prioritize(id);
  }

  /** Asks the server even when there is nothing to send, since another device may have deleted the draft. */
  verify(id: string): void {
    this.apply(id, job => (hasWork(job) ? job : withRepeatedSave(job)));
  }

  retry(id: string, fileId?: string): void {
    this.apply(id, job => retried(job, fileId));
    this.sender.prioritize(id);
  }

  choose(id: string, part: Part, choice: Choice): void {
    this.apply(id, job => withChoice(job, part, choice));
  }

  discardUnsaved(id: string): void {
    this.apply(id, job => ({ ...job, unsaved: null }));
  }

  /** Gives up all of a job's unsent work, and leaves the server's copy as it is. */
  discard(id: string): void {
    const job = this.records.get(id);
    if (job?.server && !job.deletedElsewhere)
      this.records.put({
        ...job,
        queued: noChanges(fieldsOf(job.server)),
        unsaved: null,
        refusal: null,
      });
    else this.records.drop(id);
    this.sender.schedule();
  }

  discardAll(): void {
    for (const { id } of this.records.all()) this.records.drop(id);
  }

  /** The job as a screen shows it. Take this when asking the user to confirm an action. */
  snapshot(shown: Job): LocalJob {
    return this.records.get(shown.id) ?? this.blank(shown.id, shown);
  }

  /** Deletes or files a draft, unless it has changed since `seen`. `latest` is the newest fetched copy. */
  perform(action: DraftAction, seen: LocalJob, latest?: Job): void {
    const { id } = seen;
    const job = this.get(id) ?? this.blank(id, latest ?? seen.server);
    const onlyHere = job.deletedElsewhere || (!job.server && !job.sent);
    this.untouched.delete(id);
    this.noteWhileAdding(id, { saved: true });
    if (action === 'delete' && onlyHere) this.records.drop(id);
    else this.records.put(withAction(job, action, seen, this.attached));
    this.sender.prioritize(id);
  }

  /** The user has seen why an action was cancelled. */
  dismiss(id: string): void {
    this.apply(id, job => ({ ...job, cancelled: null }));
  }

  /** Gives the new draft's id. */
  keepAsNew(id: string): string | undefined {
    const job = this.records.get(id);
    if (!job?.deletedElsewhere) return undefined;
    const copy = copiedAsNew(job);
    if (!this.records.get(copy.id)) this.records.put(copy);
    this.records.drop(id);
    this.records.release(id);
    this.sender.schedule();
    return copy.id;
  }

  private holdOpen(id: string): void {
    this.noteWhileAdding(id, { left: false });
    this.records.holdOpen(id);
  }

  private noteWhileAdding(id: string, change: WhileAdding): void {
    const state = this.adding.get(id);
    if (state) Object.assign(state, change);
  }

  private blank(id: string, server: Job | null): LocalJob {
    const now = new Date(this.ports.clock.now()).toISOString();
    return rebaseLayers(localJobOf(id, now, server));
  }

  private applyInForm(
    id: string,
    change: (job: LocalJob) => LocalJob,
    options?: { minor: boolean },
  ): void {
    this.records.markInUse(id);
    this.apply(id, change, options);
  }

  private apply(
    id: string,
    change: (job: LocalJob) => LocalJob,
    options?: { minor: boolean },
  ): void {
    const job = this.get(id);
    if (!job) return;
    this.untouched.delete(id);
    this.records.put(change(job), options);
    this.sender.schedule();
  }

  private announce(): void {
    for (const listener of [...this.listeners]) listener();
  }
}
