import { EMPTY_JOB, sameJobFields, type JobFields } from '@pestwatch/contract';
import fc from 'fast-check';
import {
  afterUnconfirmedSave,
  afterAcceptedSave,
  choose,
  clashesOf,
  rebase,
  sendable,
  stack,
} from './merge';

const BASE: JobFields = {
  ...EMPTY_JOB,
  type: 'termite',
  species: 'coptotermes',
  severity: 'low',
  jobDate: '2027-03-01',
  address: '1 First St',
  lat: -27,
  lng: 153,
  notes: 'Subfloor',
  details: { colonyFound: false, damage: 'minor' },
};
const GENERAL = { type: 'general', species: 'rat', details: {} };

function merged(
  mine: Partial<JobFields>,
  theirs: Partial<JobFields>,
  base = BASE,
) {
  const stored = { ...base, ...theirs };
  const edit = rebase({ base, fields: { ...base, ...mine } }, stored);
  return {
    fields: edit.fields,
    clashes: clashesOf(edit, stored),
    sendable: sendable(edit, stored),
  };
}

describe('merging two edits', () => {
  test('changes to different details both survive', () => {
    const { fields, clashes } = merged(
      { details: { ...BASE.details, colonyFound: true } },
      { details: { ...BASE.details, damage: 'severe' } },
    );
    expect(clashes).toEqual([]);
    expect(fields.details).toEqual({ colonyFound: true, damage: 'severe' });
  });

  test('one side’s address is never paired with the other’s pin', () => {
    const { fields, clashes } = merged({ address: '2 Next St' }, { lat: -28 });
    expect(clashes).toEqual(['place']);
    expect(fields).toMatchObject({ address: '2 Next St', lat: -27 });
  });

  test('a change of type clashes with a change to the old type’s details', () => {
    expect(merged(GENERAL, { details: { damage: 'none' } }).clashes).toEqual([
      'pest',
    ]);
    expect(merged({ notes: 'Roof' }, GENERAL).fields).toEqual({
      ...BASE,
      ...GENERAL,
      notes: 'Roof',
    });
  });

  test('two sides that chose the same type merge its answers', () => {
    const { fields, clashes } = merged(
      { type: 'termite', species: 'coptotermes' },
      { type: 'termite', species: null, details: { damage: 'none' } },
      { ...BASE, ...GENERAL },
    );
    expect(clashes).toEqual([]);
    expect(fields).toMatchObject({
      species: 'coptotermes',
      details: { damage: 'none' },
    });
  });

  test('a clash holds back only its own field', () => {
    const result = merged({ notes: 'A', severity: 'high' }, { notes: 'B' });
    expect(result.clashes).toEqual(['notes']);
    expect(result.sendable).toMatchObject({ notes: 'B', severity: 'high' });
  });

  test('an unconfirmed save counts as accepted only where the server holds it', () => {
    const sent = { ...BASE, notes: 'Mud', severity: 'high' as const };
    const stored = { ...BASE, severity: 'high' as const };
    const edit = afterUnconfirmedSave(
      { base: BASE, fields: sent },
      BASE,
      sent,
      stored,
    );
    expect(rebase(edit, stored).fields.notes).toBe('Mud');
  });
});

describe('for any edits', () => {
  const few = <Value>(...values: Value[]) => fc.constantFrom(...values);
  const anyFields: fc.Arbitrary<JobFields> = fc.record({
    type: few('termite', 'termite', 'termite', 'general'),
    species: few(null, 'a', 'b'),
    severity: few(null, 'low' as const, 'high' as const),
    jobDate: few('2027-03-01', '2027-03-02'),
    address: few('', 'a', 'b'),
    lat: few(null, 0, 1),
    lng: few(null, 0),
    notes: few('', 'a', 'b'),
    client: few('', 'a'),
    nothingFound: few(false, false, true),
    alsoFound: few([], ['a'], ['a', 'b']),
    otherSpecies: few('', 'a'),
    followUpOf: few(null, 'a'),
    treatmentRecord: few<Record<string, string>>(
      {},
      { x: 'a' },
      { x: 'b', y: 'a' },
    ),
    details: fc.dictionary(few('x', 'y'), few<string | boolean>('a', false), {
      noNullPrototype: true,
    }),
  });
  const holds = (rule: (a: JobFields, b: JobFields, c: JobFields) => void) =>
    fc.assert(fc.property(anyFields, anyFields, anyFields, rule), {
      seed: 3,
      numRuns: 1000,
    });

  test('a side that changed nothing takes the other whole', () => {
    holds((base, other) => {
      expect(merged({}, other, base)).toMatchObject({ clashes: [] });
      expect(merged({}, other, base).fields).toEqual(other);
      expect(merged(other, {}, base).sendable).toEqual(other);
    });
  });

  test('both sides see the same clashes, and without any, the same result', () => {
    holds((base, mine, theirs) => {
      const here = merged(mine, theirs, base);
      const there = merged(theirs, mine, base);
      expect(here.clashes.sort()).toEqual(there.clashes.sort());
      expect(sameJobFields(here.fields, there.fields)).toBe(
        here.clashes.length === 0,
      );
    });
  });

  test('merging again changes nothing', () => {
    holds((base, fields, theirs) => {
      const once = rebase({ base, fields }, theirs);
      expect(rebase(once, theirs)).toEqual(once);
    });
  });

  test('choosing ends every clash, and keeps the chosen side', () => {
    holds((base, fields, theirs) => {
      const edit = rebase({ base, fields }, theirs);
      for (const side of ['mine', 'theirs'] as const) {
        const chosen = clashesOf(edit, theirs).reduce(
          (so, part) => choose(so, theirs, part, side),
          edit,
        );
        expect(clashesOf(chosen, theirs)).toEqual([]);
        expect(chosen.fields).toEqual(
          side === 'mine' ? edit.fields : sendable(edit, theirs),
        );
      }
    });
  });

  test('typing on after a save never clashes with that save', () => {
    holds((base, sent, fields) => {
      for (const start of [base, EMPTY_JOB]) {
        const edit = afterAcceptedSave({ base: start, fields }, start, sent);
        expect(rebase(edit, sent)).toEqual({ base: sent, fields });
      }
    });
  });

  test('an edit that was held back merges as if it had been queued', () => {
    holds((base, fields, theirs) => {
      const held = rebase({ base, fields }, theirs);
      const saved = stack({ base: theirs, fields: theirs }, held);
      expect(rebase(saved, theirs)).toEqual(held);
    });
  });
});
