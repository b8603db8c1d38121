import { withRepeatedSave } from './answers';
import type { JobRecords } from './jobRecords';
import { withActivity } from './localJob';
import type { Clock, Connection } from './ports';
import { dueAt, pendingSteps, type Step } from './steps';
import { runStep } from './runStep';

const FIRST_DELAY_MS = 2_000;
const LONGEST_DELAY_MS = 120_000;

/** Drains the records, one request at a time. Each item backs off alone, so none holds up another. */
export class Sender {
  private connection: Connection | null = null;
  private online = true;
  private inBackground = false;
  /** Set when the session is refused or a background wake ends. Anything that the user does clears it. */
  private paused = false;
  private priorityId: string | undefined;
  private current: { step: Step; abort: AbortController } | null = null;
  private draining: Promise<void> | null = null;
  private cancelTimer: (() => void) | undefined;

  constructor(
    private readonly records: JobRecords,
    private readonly clock: Clock,
  ) {}

  connect(connection: Connection | null): void {
    this.connection = connection;
    if (connection) this.verifyArchived();
    else this.current?.abort.abort();
    this.wake();
  }

  setOnline(online: boolean): void {
    this.online = online;
    // A call on a network that has gone would hold the queue until it timed out.
    if (!online) this.current?.abort.abort();
    this.wake();
  }

  /** Tries everything now, unless the server has said when to come back. */
  wake(): void {
    for (const { id, activity } of this.records.all()) {
      const delays = Object.entries(activity.delays).filter(
        ([, delay]) => delay?.fromServer,
      );
      this.records.setActivity(id, {
        delays: Object.fromEntries(delays),
        debounceUntil: 0,
      });
    }
    this.prioritize(this.priorityId);
  }

  /**
   * For a background wake: sends what can go, with no timers, until `signal` says that time is up.
   * It tries even when marked offline, since a sleeping app hears of no reconnection.
   */
  async drainOnce(connection: Connection, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const stop = (): void => {
      this.paused = true;
      this.current?.abort.abort();
    };
    signal.addEventListener('abort', stop);
    this.connection ??= connection;
    this.inBackground = true;
    this.wake();
    await this.idle();
    this.inBackground = false;
    signal.removeEventListener('abort', stop);
    if (this.connection === connection) this.connect(null);
  }

  /** Sends this job before the others. */
  prioritize(jobId: string | undefined): void {
    this.priorityId = jobId;
    this.paused = false;
    this.schedule();
  }

  /** Looks for work, and breaks off an upload that is no longer wanted. */
  schedule(): void {
    const step = this.current?.step;
    if (step?.kind === 'upload') {
      const job = this.records.get(step.job.id);
      const wanted = job?.queued.files.some(({ id }) => id === step.item);
      if (!wanted || job?.pending === 'delete') this.current?.abort.abort();
    }
    this.draining ??= this.drain();
  }

  /** Resolves once nothing is due. */
  async idle(): Promise<void> {
    while (this.draining) await this.draining;
  }

  /** A restore may have made a private job a draft again, and the answer about a file would not show that. */
  private verifyArchived(): void {
    for (const job of this.records.all()) {
      const { files, removals } = job.queued;
      const hasFileWork = files.length + removals.length > 0;
      if (job.server?.status === 'archived' && hasFileWork && !job.sent)
        this.records.put(withRepeatedSave(job));
    }
  }

  private async drain(): Promise<void> {
    // Lets the change that prompted this finish first.
    await Promise.resolve();
    try {
      this.cancelTimer?.();
      while (
        this.connection &&
        (this.online || this.inBackground) &&
        !this.paused
      ) {
        const steps = pendingSteps(this.records.all(), this.priorityId);
        const now = this.clock.now();
        const due = steps.find(step => dueAt(step) <= now);
        if (!due) return this.sleep(steps, now);
        await this.send(due, this.connection);
      }
    } finally {
      this.draining = null;
    }
  }

  private sleep(steps: Step[], now: number): void {
    if (steps.length === 0) return;
    const wait = Math.min(...steps.map(dueAt)) - now;
    this.cancelTimer = this.clock.after(wait, () => this.schedule());
  }

  private async send(step: Step, connection: Connection): Promise<void> {
    const { records } = this;
    const { item, job } = step;
    const abort = new AbortController();
    const onProgress = (fraction: number): void =>
      records.setActivity(job.id, { sending: { item, fraction } });

    this.current = { step, abort };
    onProgress(0);
    const reply = await runStep(step, {
      records,
      transport: connection.transport,
      // An answer that outlives its session is recorded, but reaches no other account's cache.
      onServerChange: change =>
        this.connection === connection && connection.onServerChange(change),
      call: { signal: abort.signal, onProgress },
    });
    this.current = null;

    if (reply.outcome === 'unauthorized' && this.connection === connection)
      this.paused = true;
    records.update(job.id, latest => {
      const { [item]: last, ...delays } = latest.activity.delays;
      if (reply.outcome === 'unknown' && !abort.signal.aborted) {
        const tries = last?.tries ?? 0;
        const wait = Math.min(FIRST_DELAY_MS * 2 ** tries, LONGEST_DELAY_MS);
        const until = this.clock.now() + wait;
        delays[item] = {
          until,
          tries: tries + 1,
          message: reply.message,
          fromServer: false,
        };
      }
      return withActivity(latest, { sending: null, delays });
    });
    if (reply.outcome === 'unknown' && reply.retryAfterMs !== undefined)
      this.holdBack(step, reply.retryAfterMs, reply.message);
  }

  /** The server's budgets are for the whole account, and uploads have their own. So all requests of that sort wait. */
  private holdBack(refused: Step, waitMs: number, message: string): void {
    const until = this.clock.now() + Math.max(waitMs, FIRST_DELAY_MS);
    const delay = { until, tries: 0, message, fromServer: true };
    for (const { job, item, kind } of pendingSteps(this.records.all())) {
      if ((kind === 'upload') !== (refused.kind === 'upload')) continue;
      const delays = this.records.get(job.id)?.activity.delays;
      this.records.setActivity(job.id, {
        delays: { ...delays, [item]: delay },
      });
    }
  }
}
