import {
  JOB_FIELD_NAMES,
  sameFieldValue,
  type JobFields,
} from '@pestwatch/contract';

/** Edited fields, with the values that the edit started from. */
export interface Edit {
  base: JobFields;
  fields: JobFields;
}

/**
 * Fields that merge together. `place` keeps an address with its pin. Species and details mean
 * nothing under another type, so `pest` is one part when the sides' types differ.
 */
const GROUPS = {
  pest: ['type', 'species', 'details'],
  species: ['species'],
  place: ['address', 'lat', 'lng'],
} as const;
type Group = keyof typeof GROUPS;
type Ungrouped = Exclude<keyof JobFields, (typeof GROUPS)[Group][number]>;

/** The unit of merging: a group, one detail, or any other field. */
export type Part = Group | `details.${string}` | Ungrouped;

const GROUPED: string[] = Object.values(GROUPS).flat();
const UNGROUPED = JOB_FIELD_NAMES.filter(
  (name): name is Ungrouped => !GROUPED.includes(name),
);

export const isDetail = (path: string): path is `details.${string}` =>
  path.startsWith('details.');

export const detailIdOf = (part: Part): string => part.slice('details.'.length);

const namesIn = (part: Group | Ungrouped): readonly (keyof JobFields)[] =>
  part in GROUPS ? GROUPS[part as Group] : [part as Ungrouped];

function detailParts(versions: JobFields[]): Part[] {
  const ids = new Set(versions.flatMap(fields => Object.keys(fields.details)));
  return [...ids].map((id): Part => `details.${id}`);
}

function partsOf(...versions: JobFields[]): Part[] {
  const oneType = new Set(versions.map(fields => fields.type)).size === 1;
  const pest: Part[] = oneType
    ? ['species', ...detailParts(versions)]
    : ['pest'];
  return [...pest, 'place', ...UNGROUPED];
}

function agree(part: Part, one: JobFields, other: JobFields): boolean {
  return isDetail(part)
    ? one.details[detailIdOf(part)] === other.details[detailIdOf(part)]
    : namesIn(part).every(name => sameFieldValue(one[name], other[name]));
}

function take(part: Part, from: JobFields, into: JobFields): JobFields {
  if (!isDetail(part))
    return {
      ...into,
      ...Object.fromEntries(namesIn(part).map(name => [name, from[name]])),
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

/** The merge base. If both sides switched to the same type, its species and details start empty. */
function mergeBase(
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
  let base = mergeBase(edit.base, edit.fields, theirs);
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

/** Makes the saved values the new base, so that later typing does not clash with this phone's own save. */
export function afterAcceptedSave(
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
 * For a save whose reply was lost before another device saved.
 * Only the parts that the server now holds as they were sent count as accepted.
 */
export function afterUnconfirmedSave(
  edit: Edit,
  before: JobFields,
  sent: JobFields,
  stored: JobFields,
): Edit {
  const start = mergeBase(before, sent, stored);
  const showing = partsOf(start, sent, stored).filter(part =>
    agree(part, sent, stored),
  );
  return afterAcceptedSave(edit, before, takeAll(showing, sent, start));
}

/** Combines two edits. `later` must be rebased on `earlier.fields`, and keeps its clashes. */
export function stack(earlier: Edit, later: Edit): Edit {
  return {
    base: takeAll(clashesOf(later, earlier.fields), later.base, earlier.base),
    fields: later.fields,
  };
}
