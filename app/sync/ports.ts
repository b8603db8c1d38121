import type {
  Attachment,
  FieldErrors,
  Job,
  JobFields,
} from '@pestwatch/contract';

/** The part of MMKV that the queue uses. Each write is whole or absent. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}

export interface Clock {
  now(): number;
  /** Gives a function that cancels the call. */
  after(ms: number, call: () => void): () => void;
}

export interface FileStore {
  remove(storedName: string): Promise<void>;
}

export interface Refusal {
  code: string;
  message: string;
  fields: FieldErrors;
}

export type Reply<Value> =
  | { outcome: 'done'; value: Value }
  /** A definite no. A stale request comes with the job as stored. */
  | { outcome: 'refused'; refusal: Refusal; job?: Job }
  /** No answer, or a passing fault: the request may or may not have taken effect. */
  | { outcome: 'unknown'; message: string; retryAfterMs?: number }
  /** The session or the membership has ended, so nothing else can be sent either. */
  | { outcome: 'unauthorized' };

export interface UploadedFile {
  id: string;
  name: string;
  storedName: string;
}

export interface Call {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** No call rejects, and each is safe to repeat. `base` is the server's job as the phone last saw it. */
export interface Transport {
  save(
    jobId: string,
    fields: JobFields,
    base: Job | null,
    call: Call,
  ): Promise<Reply<Job>>;
  deleteDraft(
    jobId: string,
    base: Job | null,
    call: Call,
  ): Promise<Reply<unknown>>;
  filePrivately(
    jobId: string,
    base: Job | null,
    call: Call,
  ): Promise<Reply<Job>>;
  upload(
    jobId: string,
    file: UploadedFile,
    call: Call,
  ): Promise<Reply<Attachment>>;
  removeAttachment(
    jobId: string,
    fileId: string,
    call: Call,
  ): Promise<Reply<unknown>>;
}

/** A change that the server has confirmed, for the app's cache of jobs. */
export type ServerChange =
  | { kind: 'job'; job: Job }
  | { kind: 'deleted'; jobId: string }
  | { kind: 'attached'; jobId: string; attachment: Attachment }
  | { kind: 'detached'; jobId: string; fileId: string };

export interface QueueScope {
  serverUrl: string;
  userId: string;
  businessId: string;
}

export interface QueuePorts {
  storage: KeyValueStorage;
  files: FileStore;
  clock: Clock;
}

/** The link to the server, which lasts as long as one session. */
export interface Connection {
  transport: Transport;
  onServerChange(change: ServerChange): void;
}
