import type { JobFields } from '@pestwatch/contract';

/** Someone's fields, with the values that they started from. */
export interface Edit {
  base: JobFields;
  fields: JobFields;
}

/**
 * What merges as one. `place` is the address with its point. `pest` is the type with its species
 * and details, which mean nothing under another type; while the type stays, they merge one by one.
 */
export type Part =
  | 'pest'
  | 'species'
  | `details.${string}`
  | 'severity'
  | 'jobDate'
  | 'place'
  | 'notes';

const KEYS: Partial<Record<Part, (keyof JobFields)[]>> = {
  pest: ['type', 'species', 'details'],
  species: ['species'],
  severity: ['severity'],
  jobDate: ['jobDate'],
  place: ['address', 'lat', 'lng'],
  notes: ['notes'],
};

export const isDetail = (path: string): path is `details.${string}` =>
  path.startsWith('details.');

export const detailIdOf = (part: Part): string => part.slice('details.'.length);

function detailParts(versions: JobFields[]): Part[] {
  const ids = new Set(versions.flatMap(fields => Object.keys(fields.details)));
  return [...ids].map((id): Part => `details.${id}`);
}

function partsOf(...versions: JobFields[]): Part[] {
  const oneType = new Set(versions.map(fields => fields.type)).size === 1;
  const pest: Part[] = oneType
    ? ['species', ...detailParts(versions)]
    : ['pest'];
  return [...pest, 'severity', 'jobDate', 'place', 'notes'];
}

function agree(part: Part, one: JobFields, other: JobFields): boolean {
  const keys = KEYS[part];
  if (!keys)
    return one.details[detailIdOf(part)] === other.details[detailIdOf(part)];
  return keys.every(key =>
    key === 'details'
      ? detailParts([one, other]).every(detail => agree(detail, one, other))
      : one[key] === other[key],
  );
}

function take(part: Part, from: JobFields, into: JobFields): JobFields {
  const keys = KEYS[part];
  if (keys)
    return {
      ...into,
      ...Object.fromEntries(keys.map(key => [key, from[key]])),
    };
  const id = detailIdOf(part);
  const { [id]: _replaced, ...others } = into.details;
  const value = from.details[id];
  return {
    ...into,
    details: value === undefined ? others : { ...others, [id]: value },
  };
}

const takeAll = (parts: Part[], from: JobFields, into: JobFields): JobFields =>
  parts.reduce((fields, part) => take(part, from, fields), into);

export function unchanged(fields: JobFields): Edit {
  return { base: fields, fields };
}

/** Two sides that moved to the same type both began its species and details from nothing. */
function sharedStart(
  base: JobFields,
  one: JobFields,
  other: JobFields,
): JobFields {
  return one.type === other.type && one.type !== base.type
    ? { ...base, type: one.type, species: null, details: {} }
    : base;
}

/**
 * The three-way merge. A part that both sides changed differently keeps its old base and this
 * side's value, so a clash needs no record of its own and ends when either side gives way.
 */
export function rebase(edit: Edit, theirs: JobFields): Edit {
  let base = sharedStart(edit.base, edit.fields, theirs);
  let { fields } = edit;
  for (const part of partsOf(base, fields, theirs)) {
    if (agree(part, fields, base)) fields = take(part, theirs, fields);
    if (agree(part, fields, theirs)) base = take(part, theirs, base);
  }
  return { base, fields };
}

/** The parts of a rebased edit that someone has to choose between. */
export function clashesOf(edit: Edit, theirs: JobFields): Part[] {
  return partsOf(edit.base, edit.fields, theirs).filter(
    part => !agree(part, edit.base, theirs),
  );
}

/** What can be saved now: a clash holds back only its own part. */
export function sendable(edit: Edit, theirs: JobFields): JobFields {
  return takeAll(clashesOf(edit, theirs), theirs, edit.fields);
}

export function choose(
  edit: Edit,
  theirs: JobFields,
  part: Part,
  side: 'mine' | 'theirs',
): Edit {
  return {
    base: take(part, theirs, edit.base),
    fields: side === 'mine' ? edit.fields : take(part, theirs, edit.fields),
  };
}

/** Moves the base over what a save changed, so that typing on never clashes with one's own words. */
export function afterLanding(
  edit: Edit,
  before: JobFields,
  sent: JobFields,
): Edit {
  const changed = partsOf(before, sent).filter(
    part => !agree(part, before, sent),
  );
  return { ...edit, base: takeAll(changed, sent, edit.base) };
}

/**
 * The same for a save that may or may not have landed before someone else's did.
 * Only the changes that show in the stored fields count as landed.
 */
export function afterDoubt(
  edit: Edit,
  before: JobFields,
  sent: JobFields,
  stored: JobFields,
): Edit {
  const start = sharedStart(before, sent, stored);
  const showing = partsOf(start, sent, stored).filter(part =>
    agree(part, sent, stored),
  );
  return afterLanding(edit, before, takeAll(showing, sent, start));
}

/** Lays a later edit, rebased on an earlier one's fields, over it. Its clashes carry over. */
export function stack(earlier: Edit, later: Edit): Edit {
  return {
    base: takeAll(clashesOf(later, earlier.fields), later.base, earlier.base),
    fields: later.fields,
  };
}
