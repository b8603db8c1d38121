import type { Job, JobFields } from '@pestwatch/contract';
import { expect } from 'vitest';
import type { Part } from '../../app/sync/merge';

/** The texts of a job, or of one part of it. Each is typed once in a run, so it can be traced. */
export function textsOf(
  fields: JobFields | null | undefined,
  part?: Part,
): string[] {
  const treatment = fields?.details.treatment;
  const byPart: Record<string, unknown> = {
    notes: fields?.notes,
    place: fields?.address,
    client: fields?.client,
    otherSpecies: fields?.otherSpecies,
    'details.treatment': treatment,
    'treatmentRecord.product': fields?.treatmentRecord.product,
    'treatmentRecord.advice': fields?.treatmentRecord.advice,
  };
  const texts = part
    ? [part === 'pest' ? treatment : byPart[part]]
    : Object.values(byPart);
  return texts.filter((text): text is string => !!text);
}

/** A job's texts and the names of its files. */
export const contentOf = (job: Job | null | undefined) => [
  ...textsOf(job),
  ...(job?.attachments.map(file => file.name) ?? []),
];

export const latitudeOf = (address: string) =>
  -20 - Number(address.replace(/\D/g, '')) / 100;

/** What the people in a run did, kept apart from the queue, to judge the outcome by. */
export class Ledger {
  /** Texts and file names that the app accepted. */
  readonly entered = new Set<string>();
  /** Those that a person saw and replaced, chose against or deleted, or that only a restored server had. */
  readonly givenUp = new Set<string>();
  /** Those that a person had before them when they filed, published or saved a job that was not a draft. */
  readonly approved = new Set<string>();
  readonly removedFiles = new Set<string>();
  /** Each job's author. */
  readonly created = new Map<string, string>();
  readonly deleted = new Set<string>();
  /** The last severity of each job. Only one of the two people sets it. */
  readonly severities = new Map<string, JobFields['severity']>();
  restored = false;
  private readonly reachedServer = new Set<string>();
  /** A phone files these again without asking, whatever was added to the restored draft. */
  private readonly filedBeforeRestore = new Set<string>();
  private onServer: Job[] = [];

  giveUp(texts: string[]) {
    for (const text of texts) this.givenUp.add(text);
  }

  approve(texts: string[]) {
    for (const text of texts) this.approved.add(text);
  }

  /** Call after each request. Nothing may be filed, published or put on a published job unseen. */
  noteOnServer(jobs: Job[]) {
    for (const job of jobs) {
      const before = this.onServer.find(({ id }) => id === job.id);
      const refiled =
        job.status === 'archived' && this.filedBeforeRestore.has(job.id);
      const moved =
        before?.status === 'draft' && job.status !== 'draft' && !refiled;
      const toApprove = moved
        ? contentOf(job)
        : job.status === 'published'
          ? textsOf(job).filter(text => !this.reachedServer.has(text))
          : [];
      expect(
        toApprove.filter(text => !this.approved.has(text)),
        'unseen',
      ).toEqual([]);
      expect(
        job.status === 'archived' && job.publishedAt,
        'a live job archived',
      ).toBeFalsy();
      for (const text of [job.id, ...contentOf(job)])
        this.reachedServer.add(text);
    }
    this.onServer = jobs;
  }

  /** A restore may lose what had reached the server since the backup, and nothing else. */
  noteRestore(jobs: Job[]) {
    const kept = jobs.flatMap(job => [job.id, ...contentOf(job)]);
    const lost = [...this.reachedServer].filter(text => !kept.includes(text));
    this.giveUp(lost);
    for (const id of lost) this.deleted.add(id);
    for (const name of kept) this.removedFiles.delete(name);
    for (const job of this.onServer)
      if (job.status === 'archived') this.filedBeforeRestore.add(job.id);
    this.severities.clear();
    this.onServer = jobs;
    this.restored = true;
  }

  check(jobs: Job[]) {
    const ids = jobs.map(job => job.id);
    const missing = [...this.created.keys()].filter(id => !ids.includes(id));
    expect(
      missing.filter(id => !this.deleted.has(id)),
      'lost jobs',
    ).toEqual([]);
    expect(
      ids.filter(id => !this.created.has(id)),
      'doubled jobs',
    ).toEqual([]);

    const files = jobs.flatMap(job => job.attachments.map(file => file.name));
    const kept = jobs.flatMap(contentOf);
    const lost = [...this.entered].filter(
      text => !kept.includes(text) && !this.givenUp.has(text),
    );
    expect(lost, 'lost texts and files').toEqual([]);
    expect(files, 'doubled files').toEqual([...new Set(files)]);
    const back = files.filter(name => this.removedFiles.has(name));
    expect(back, 'removed files').toEqual([]);

    for (const { id, address, lat, severity, inspectorId } of jobs) {
      expect(inspectorId, 'the author').toBe(this.created.get(id));
      expect(lat, 'the pin').toBe(address ? latitudeOf(address) : null);
      if (this.severities.has(id) && !this.deleted.has(id))
        expect(severity, 'the severity').toBe(this.severities.get(id));
    }
  }
}
