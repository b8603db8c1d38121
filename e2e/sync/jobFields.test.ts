import {
  EMPTY_JOB,
  fieldsOf,
  JOB_FIELD_NAMES,
  type Job,
  type JobFields,
  type Page,
} from '@pestwatch/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clashes } from '../../app/sync/syncStatus';
import { scene } from './scene';

const text = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 });
const degrees = fc.integer({ min: -8000, max: 8000 }).map(n => n / 100);

/** Valid values for every field. A new field fails to compile until it is here. */
const VALUES: { [Name in keyof JobFields]: fc.Arbitrary<JobFields[Name]> } = {
  type: fc.constantFrom('termite', 'general'),
  species: fc.constantFrom('other', 'not-identified'),
  severity: fc.constantFrom('low', 'high'),
  jobDate: fc.constantFrom('2027-03-01', '2026-12-31'),
  address: text,
  lat: degrees,
  lng: degrees,
  notes: text,
  details: fc.record({ treatment: text }, { noNullPrototype: true }),
  client: text,
  nothingFound: fc.boolean(),
  alsoFound: fc.subarray(['roof-rat', 'bird-mite', 'other'], { minLength: 1 }),
  otherSpecies: text,
  treatmentRecord: fc.record(
    { product: text, advice: text },
    { noNullPrototype: true },
  ),
  followUpOf: fc.uuid(),
};

/** Drops what the other fields rule out. */
const valid = (fields: JobFields): JobFields => ({
  ...fields,
  species: fields.nothingFound ? null : fields.species,
  details: fields.type === 'termite' ? fields.details : {},
});
const anyFields = fc.record(VALUES, { noNullPrototype: true }).map(valid);

test('every field survives a create, an edit, a read and a merge', async () => {
  const { owner, phone, syncedDraft, ownerEdits, stored } = await scene();
  const filled = new Set<string>();

  await fc.assert(
    fc.asyncProperty(anyFields, anyFields, async (first, second) => {
      const id = await syncedDraft(first);
      expect(fieldsOf(await stored(id))).toEqual(first);

      for (const name of JOB_FIELD_NAMES) {
        const before = fieldsOf(await stored(id));
        const edited = valid({ ...before, [name]: second[name] });
        // The phone edits another field of the version before, so it has to merge.
        const own = name === 'notes' ? 'jobDate' : 'notes';
        const mine = { notes: `After ${name}`, jobDate: '2020-01-01' }[own];
        await ownerEdits(id, edited);
        phone.edit(id, { [own]: mine });
        await phone.sync();

        expect(phone.queue.list().flatMap(clashes)).toEqual([]);
        expect(fieldsOf(await stored(id))).toEqual({ ...edited, [own]: mine });
        if (JSON.stringify(edited[name]) !== JSON.stringify(EMPTY_JOB[name]))
          filled.add(name);
      }
      const { items } = (await owner.get<Page<Job>>('/jobs')).body;
      expect(items).toContainEqual(await stored(id));
    }),
    { seed: 11, numRuns: 6 },
  );
  expect([...filled].sort()).toEqual([...JOB_FIELD_NAMES].sort());
});
