import { randomUUID } from 'node:crypto';
import type { Job, JobFields } from '@pestwatch/contract';
import { createClient } from '../../app/api/createClient';
import { createJobTransport } from '../../app/api/jobTransport';
import { shownFields, type DraftAction } from '../../app/sync/localJob';
import type { FileStore, ServerChange } from '../../app/sync/ports';
import { JobQueue } from '../../app/sync/queue';
import { syncStatusOf } from '../../app/sync/syncStatus';
import { fakeClock, memoryStorage } from '../../app/sync/testing/fakes';
import { openSession } from '../../server/users/sessions';
import type { TestServer } from '../../server/testing/createTestServer';
import type { Person } from '../../server/testing/people';
import { fileForm } from '../support/api';
import { Link, tick, type Flight } from './link';

const SERVER_URL = 'https://pestwatch.test';
const LONGER_THAN_ANY_DELAY_MS = 600_000;

export interface Shelf extends FileStore {
  put(name: string, bytes: Buffer): unknown;
  read(name: string): Promise<Buffer | undefined>;
  names(): Promise<string[]>;
}

function memoryShelf(): Shelf {
  const files = new Map<string, Buffer>();
  return {
    put: (name, bytes) => files.set(name, bytes),
    read: async name => files.get(name),
    remove: async name => void files.delete(name),
    names: async () => [...files.keys()],
  };
}

export const pdfOf = (text: string) =>
  Buffer.from(`%PDF-1.4\n% ${text}\ntrailer\n<<>>\n%%EOF\n`);

/** The app's real queue, transport and client, on storage that outlives a kill. */
export class Phone {
  readonly storage = memoryStorage();
  readonly clock = fakeClock(Math.floor(Math.random() * 1e12));
  readonly link: Link;
  /** Stands for the app's cache of jobs. */
  readonly seen = new Map<string, Job>();
  queue!: JobQueue;
  token: string | null = null;
  /** How many more writes the running app makes before it is killed. */
  writesLeft = Infinity;
  private life = { over: false };

  constructor(
    private readonly server: TestServer,
    private person: Person,
    readonly shelf = memoryShelf(),
  ) {
    this.link = new Link(server);
  }

  get killed() {
    return this.life.over;
  }

  get userId() {
    return this.person.id;
  }

  /** For calls that the app makes outside the queue. */
  get client() {
    return this.server.as({ token: this.token ?? '' });
  }

  async signIn(person = this.person) {
    const { db, clock } = this.server.services;
    const token = await openSession(db, person.id, clock());
    const changed = person !== this.person || !this.queue;
    this.person = person;
    this.token = token;
    if (changed) await this.restart();
    else this.connect();
    await tick();
    return this;
  }

  async expireToken() {
    if (this.token)
      await this.server.as({ token: this.token }).post('/auth/sign-out');
  }

  /** Kills the app, whatever it is doing, and launches it again. */
  async restart() {
    this.life.over = true;
    await this.link.flight?.lose();
    this.life = { over: false };
    const { life } = this;
    this.writesLeft = Infinity;
    const survives = () => !(life.over ||= this.writesLeft-- <= 0);
    const { storage, shelf, clock, person } = this;

    this.queue = new JobQueue(
      {
        serverUrl: SERVER_URL,
        userId: person.id,
        businessId: person.businessId,
      },
      {
        clock,
        storage: {
          ...storage,
          set: (key, value) => survives() && storage.set(key, value),
          remove: key => survives() && storage.remove(key),
        },
        files: {
          remove: async name => (survives() ? shelf.remove(name) : undefined),
        },
      },
    );
    this.connect();
    await tick();
  }

  /** Runs the queue until nothing is due. `fate` may lose a request or its reply. */
  async drain(fate = (flight: Flight) => flight.reply()) {
    let idle = false;
    void this.queue.sender.idle().then(() => (idle = true));
    while (!idle) await (this.link.flight ? fate(this.link.flight) : tick());
  }

  /** Waits out any backoff, then drains. */
  async sync(fate?: (flight: Flight) => Promise<void>) {
    this.clock.advance(LONGER_THAN_ANY_DELAY_MS);
    await this.drain(fate);
  }

  draft(fields: Partial<JobFields>, id: string = randomUUID()) {
    this.queue.openNew(id, {});
    this.queue.edit(id, fields);
    this.queue.close(id);
    return id;
  }

  edit(id: string, fields: Partial<JobFields>) {
    this.queue.open(id, this.seen.get(id));
    this.queue.edit(id, fields);
    this.queue.close(id);
  }

  async attach(jobId: string, name: string, bytes: Buffer = pdfOf(name)) {
    const id = randomUUID();
    await this.shelf.put(id, bytes);
    this.queue.open(jobId, this.seen.get(jobId));
    this.queue.attach(jobId, {
      id,
      name,
      storedName: id,
      mime: 'application/pdf',
      sizeBytes: bytes.length,
    });
    this.queue.close(jobId);
    return id;
  }

  /** Opens the job's screen, which shows the cached copy, and gives what is on it. */
  look(id: string) {
    const fetched = this.seen.get(id);
    if (fetched) this.queue.refresh(fetched);
    return fetched ? this.queue.snapshot(fetched) : this.queue.get(id)!;
  }

  perform(action: DraftAction, id: string, seen = this.look(id)) {
    this.queue.perform(action, seen, this.seen.get(id));
  }

  async refresh() {
    const { status, body } = await this.client.get<{ items: Job[] }>('/jobs');
    if (status !== 200) return [];
    this.seen.clear();
    for (const job of body.items) this.seen.set(job.id, job);
    return body.items;
  }

  fields(id: string): JobFields | undefined {
    const local = this.queue.get(id);
    return local ? shownFields(local) : this.seen.get(id);
  }

  syncStatus(id: string) {
    return syncStatusOf(this.queue.get(id));
  }

  private connect() {
    const { life, queue } = this;
    const client = createClient({
      credentials: () => ({
        serverUrl: SERVER_URL,
        token: life.over ? null : this.token,
      }),
      adapter: this.link.adapter,
      onSignedOut: () => {
        this.token = null;
        queue.sender.connect(null);
      },
    });
    if (!this.token || life.over) return;
    queue.sender.connect({
      transport: createJobTransport(client.pinned(), {
        formOf: async ({ storedName, name }) => {
          const bytes = await this.shelf.read(storedName);
          return bytes ? fileForm(bytes, name) : null;
        },
        describe: error => (error as Error).message,
        fileGoneMessage: 'The file is gone.',
      }),
      onServerChange: change => !life.over && this.remember(change),
    });
  }

  private remember(change: ServerChange) {
    if (change.kind === 'job') return this.seen.set(change.job.id, change.job);
    const job = this.seen.get(change.jobId);
    if (change.kind === 'deleted' || !job)
      return this.seen.delete(change.jobId);
    const added = change.kind === 'attached' ? [change.attachment] : [];
    const id =
      change.kind === 'attached' ? change.attachment.id : change.fileId;
    const others = job.attachments.filter(file => file.id !== id);
    this.seen.set(job.id, { ...job, attachments: [...others, ...added] });
  }
}
