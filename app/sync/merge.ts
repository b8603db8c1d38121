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
  pest: ['type', 'species', 'nothingFound', 'details'],
  species: ['species', 'nothingFound'],
  place: ['address', 'lat', 'lng'],
} as const;
type Group = keyof typeof GROUPS;

/** Fields that hold values by id. Each entry merges by itself. */
const RECORDS = ['details', 'treatmentRecord'] as const;
type RecordName = (typeof RECORDS)[number];
type Entry = `${RecordName}.${string}`;

type Single = Exclude<
  keyof JobFields,
  (typeof GROUPS)[Group][number] | RecordName
>;
const NOT_SINGLE: string[] = [...Object.values(GROUPS).flat(), ...RECORDS];
const SINGLES = JOB_FIELD_NAMES.filter(
  (name): name is Single => !NOT_SINGLE.includes(name),
);

/** The unit of merging: a group, one entry of a record, or any other field. */
export type Part = Group | Entry | Single;

export const isEntry = (path: string): path is Entry =>
  RECORDS.some(name => path.startsWith(`${name}.`));

export function splitEntry(entry: Entry): [record: RecordName, id: string] {
  const dot = entry.indexOf('.');
  return [entry.slice(0, dot) as RecordName, entry.slice(dot + 1)];
}

/** The part that holds a field, given its path in a list of problems. */
export function partAt(path: string): Part {
  if (isEntry(path)) return path;
  const name = path.split('.')[0];
  const holds = (part: Group | Single): boolean =>
    namesIn(part).some(held => held === name);
  return (['species', 'place', ...SINGLES] as const).find(holds) ?? 'pest';
}

const namesIn = (part: Group | Single): readonly (keyof JobFields)[] =>
  part in GROUPS ? GROUPS[part as Group] : [part as Single];

function entriesOf(record: RecordName, versions: JobFields[]): Part[] {
  const ids = new Set(versions.flatMap(fields => Object.keys(fields[record])));
  return [...ids].map((id): Part => `${record}.${id}`);
}

function partsOf(...versions: JobFields[]): Part[] {
  const oneType = new Set(versions.map(fields => fields.type)).size === 1;
  const pest: Part[] = oneType
    ? ['species', ...entriesOf('details', versions)]
    : ['pest'];
  return [
    ...pest,
    'place',
    ...SINGLES,
    ...entriesOf('treatmentRecord', versions),
  ];
}

function agree(part: Part, one: JobFields, other: JobFields): boolean {
  if (!isEntry(part))
    return namesIn(part).every(name => sameFieldValue(one[name], other[name]));
  const [record, id] = splitEntry(part);
  return one[record][id] === other[record][id];
}

function take(part: Part, from: JobFields, into: JobFields): JobFields {
  if (!isEntry(part))
    return {
      ...into,
      ...Object.fromEntries(namesIn(part).map(name => [name, from[name]])),
    };
  const [record, id] = splitEntry(part);
  const { [id]: _replaced, ...others } = into[record];
  const value = from[record][id];
  return {
    ...into,
    [record]: value === undefined ? others : { ...others, [id]: value },
  };
}

export const takeAll = (
  parts: Part[],
  from: JobFields,
  into: JobFields,
): JobFields => parts.reduce((fields, part) => take(part, from, fields), into);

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
    ? {
        ...base,
        type: one.type,
        species: null,
        nothingFound: false,
        details: {},
      }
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

/** The parts in which `fields` differs from every one of the known versions. */
export function unknownParts(fields: JobFields, known: JobFields[]): Part[] {
  return partsOf(fields, ...known).filter(
    part => !known.some(version => agree(part, fields, version)),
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
