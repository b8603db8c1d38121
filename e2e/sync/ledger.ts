import type { Job, JobFields } from '@pestwatch/contract';
import { expect } from 'vitest';
import type { Part } from '../../app/sync/merge';

/** The texts of a job, or of one part of it. Each is typed once in a run, so it can be traced. */
export function textsOf(fields: JobFields | undefined, part?: Part): string[] {
  const { notes, address, details } = fields ?? {};
  const treatment = details?.treatment;
  const byPart = { notes, place: address, 'details.treatment': treatment };
  const texts = part
    ? [{ ...byPart, pest: treatment }[part as string]]
    : Object.values(byPart);
  return texts.filter((text): text is string => !!text);
}

export const latitudeOf = (address: string) =>
  -20 - Number(address.replace(/\D/g, '')) / 100;

/** What the people in a run did, kept apart from the queue, to judge the outcome by. */
export class Ledger {
  /** Texts and file names that the app accepted. */
  readonly entered = new Set<string>();
  /** Those that a person saw and replaced, chose against, or deleted with their job. */
  readonly givenUp = new Set<string>();
  readonly removedFiles = new Set<string>();
  readonly created = new Set<string>();
  readonly deleted = new Set<string>();
  /** The last severity of each job. Only one of the two people sets it. */
  readonly severities = new Map<string, JobFields['severity']>();
  private readonly reachedServer = new Map<string, Set<string>>();

  giveUp(texts: string[]) {
    for (const text of texts) this.givenUp.add(text);
  }

  noteOnServer(job: Job) {
    const known = this.reachedServer.get(job.id) ?? [];
    const names = job.attachments.map(file => file.name);
    this.reachedServer.set(
      job.id,
      new Set([...known, ...textsOf(job), ...names]),
    );
  }

  check(jobs: Job[]) {
    const ids = jobs.map(job => job.id);
    const missing = [...this.created].filter(id => !ids.includes(id));
    expect(
      missing.filter(id => !this.deleted.has(id)),
      'lost jobs',
    ).toEqual([]);
    expect(
      ids.filter(id => !this.created.has(id)),
      'doubled jobs',
    ).toEqual([]);
    for (const id of missing)
      this.giveUp([...(this.reachedServer.get(id) ?? [])]);

    const files = jobs.flatMap(job => job.attachments.map(file => file.name));
    const kept = [...files, ...jobs.flatMap(job => textsOf(job))];
    const lost = [...this.entered].filter(
      text => !kept.includes(text) && !this.givenUp.has(text),
    );
    expect(lost, 'lost texts and files').toEqual([]);
    expect(files, 'doubled files').toEqual([...new Set(files)]);
    const back = files.filter(name => this.removedFiles.has(name));
    expect(back, 'removed files').toEqual([]);

    for (const { id, address, lat, severity } of jobs) {
      expect(lat, 'the pin').toBe(address ? latitudeOf(address) : null);
      if (this.severities.has(id) && !this.deleted.has(id))
        expect(severity, 'the severity').toBe(this.severities.get(id));
    }
  }
}
