import { randomUUID } from 'node:crypto';
import { fieldsOf, SEVERITIES, type JobFields } from '@pestwatch/contract';
import { expect } from 'vitest';
import { asSeen } from '../../app/api/jobTransport';
import {
  localFiles,
  shownFields,
  statusOf,
  type DraftAction,
} from '../../app/sync/localJob';
import { keptAttachments } from '../../app/sync/overlay';
import { clashes } from '../../app/sync/syncStatus';
import { contentOf, latitudeOf, textsOf, type Ledger } from './ledger';
import type { Phone } from './phone';

export type Pick = <Item>(items: readonly Item[]) => Item;

const MOST_FILES = 9;
const TERMITE_DETAILS = {
  colonyFound: true,
  damage: 'minor',
  treatment: 'Baiting',
};

/** What one person does with their phone. An act counts only if it survives a kill in its midst. */
export class User {
  private count = 0;

  constructor(
    readonly phone: Phone,
    private readonly role: 'owner' | 'inspector',
    private readonly ledger: Ledger,
    private readonly pick: Pick,
  ) {}

  /** The jobs that this person sees and may change. */
  jobIds(inspectorId: string) {
    const { seen, queue } = this.phone;
    const fetched = [...seen.values()].filter(
      job => this.role === 'owner' || job.inspectorId === inspectorId,
    );
    const ids = new Set([...fetched, ...queue.list()].map(({ id }) => id));
    return [...ids].filter(id => queue.get(id)?.pending !== 'delete');
  }

  async create() {
    const id = randomUUID();
    const notes = this.newText();
    const address = this.newText();
    this.phone.draft(
      {
        ...{ type: 'termite', species: 'other', details: TERMITE_DETAILS },
        ...{ severity: 'low', jobDate: '2027-03-01', notes },
        ...{ address, lat: latitudeOf(address), lng: 153 },
      },
      id,
    );
    await this.recover();
    if (!this.phone.queue.get(id)) return;
    this.ledger.created.set(id, this.phone.userId);
    this.ledger.entered.add(notes);
  }

  async type(id: string) {
    const before = this.shown(id);
    const text = this.newText();
    const otherType = before.type === 'termite' ? 'general' : 'termite';
    const patch = this.pick<Partial<JobFields>>([
      { notes: text },
      { notes: text },
      this.pick([
        { client: text },
        { otherSpecies: text, alsoFound: ['other'] },
      ]),
      {
        treatmentRecord: {
          ...before.treatmentRecord,
          [this.pick(['product', 'advice'])]: text,
        },
      },
      { address: text, lat: latitudeOf(text), lng: 153 },
      before.type === 'termite'
        ? { details: { ...before.details, treatment: text } }
        : { notes: text },
      this.role === 'owner'
        ? { type: otherType, species: this.pick([null, 'other']), details: {} }
        : { severity: this.pick(SEVERITIES) },
    ]);
    this.phone.edit(id, patch);
    await this.recover();

    const after = this.phone.fields(id);
    if (textsOf(after).includes(text)) this.ledger.entered.add(text);
    this.ledger.giveUp(
      textsOf(before).filter(
        old =>
          !textsOf(after).includes(old) &&
          !textsOf({ ...before, ...patch }).includes(old),
      ),
    );
    if (patch.severity && after?.severity === patch.severity)
      this.ledger.severities.set(id, patch.severity);
  }

  async attach(id: string) {
    const { entered } = this.ledger;
    if ([...entered].filter(isFile).length >= MOST_FILES) return;
    const name = `${this.newText()}.pdf`;
    const fileId = await this.phone.attach(id, name);
    await this.recover();
    if (this.files(id).some(file => file.id === fileId)) entered.add(name);
    else await this.phone.shelf.remove(fileId);
  }

  async detach(id: string) {
    this.shown(id, { leaveOpen: true });
    const files = this.files(id);
    const file = files.length > 0 && this.pick(files);
    if (file) this.phone.queue.detach(id, file.id);
    this.phone.queue.close(id);
    await this.recover();
    if (!file || this.files(id).some(kept => kept.id === file.id)) return;
    this.ledger.giveUp([file.name]);
    // The other phone may keep its own copy of a file from a deleted draft.
    if (!this.ledger.deleted.has(id)) this.ledger.removedFiles.add(file.name);
  }

  /** Deletes or files a draft from a screen that may be stale. Things go on while the question is open. */
  async perform(action: DraftAction, id: string, meanwhile: () => unknown) {
    const seen = this.phone.look(id);
    if (statusOf(seen) !== 'draft') return;
    const shown = [
      ...textsOf(shownFields(seen)),
      ...textsOf(seen.queued.edit.fields),
      ...contentOf(seen.server),
      ...localFiles(seen).map(file => file.name),
    ];
    if (action === 'file') this.ledger.approve(shown);
    else {
      this.ledger.deleted.add(id);
      this.ledger.giveUp(shown);
    }
    await meanwhile();
    this.phone.perform(action, id, seen);
  }

  async publish(id: string) {
    const job = this.phone.seen.get(id);
    if (!job || this.phone.syncStatus(id).kind !== 'synced') return;
    this.ledger.approve(contentOf(job));
    await this.phone.client.post(`/jobs/${id}/publish`, asSeen(job));
  }

  /** Does what a job's sync status asks for. */
  async attend(id: string) {
    const { phone, ledger } = this;
    const job = phone.queue.get(id);
    if (!job || job.pending === 'delete') return;
    const [part] = clashes(job);
    if (job.deletedElsewhere) {
      if (statusOf(job) === 'archived')
        ledger.approve(textsOf(shownFields(job)));
      const copy = phone.queue.keepAsNew(id);
      await this.recover();
      ledger.created.set(phone.queue.keepAsNew(id) ?? copy!, phone.userId);
    } else if (part) {
      const mine = textsOf(job.queued.edit.fields, part);
      const theirs = textsOf(fieldsOf(job.server), part);
      if (part === 'severity') ledger.severities.delete(id);
      if (part !== 'pest' && !ledger.restored)
        expect(theirs.join(), 'a clash with one’s own words').not.toContain(
          this.role,
        );
      const side = this.pick(['mine', 'theirs'] as const);
      phone.queue.choose(id, part, side);
      await this.recover();
      const now = phone.queue.get(id);
      if (!now || !clashes(now).includes(part))
        ledger.giveUp(side === 'mine' ? theirs : mine);
    } else {
      if (job.refusal) expect(job.refusal.code).toBe('invalid');
      if (statusOf(job) !== 'draft') this.complete(id);
      phone.queue.save(id);
    }
  }

  async recover() {
    if (this.phone.killed) await this.phone.restart();
  }

  /** The form does not save a published job that lacks anything. */
  private complete(id: string) {
    const { type, species, details } = this.shown(id);
    this.phone.edit(id, {
      species: species ?? 'other',
      details: type === 'termite' ? { ...TERMITE_DETAILS, ...details } : {},
    });
    this.ledger.approve([
      ...textsOf(this.phone.fields(id)),
      ...this.files(id).map(file => file.name),
    ]);
  }

  /** Opens the form, which takes in the latest copy, and reads it. */
  private shown(id: string, { leaveOpen = false } = {}) {
    const { queue, seen } = this.phone;
    queue.open(id, seen.get(id));
    const fields = this.phone.fields(id)!;
    if (!leaveOpen) queue.close(id);
    return fields;
  }

  private files(id: string) {
    const job = this.phone.queue.get(id);
    return job
      ? [...keptAttachments(job), ...localFiles(job)]
      : (this.phone.seen.get(id)?.attachments ?? []);
  }

  private newText() {
    return `${this.role} ${++this.count}`;
  }
}

const isFile = (text: string) => text.endsWith('.pdf');
