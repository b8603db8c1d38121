import { z } from 'zod';
import { GENERAL_SPECIES, TERMITE_SPECIES } from './species';

const species = z.object({
  id: z.string(),
  name: z.string(),
  scientificName: z.string().nullable(),
  aliases: z.array(z.string()),
});
export type Species = z.infer<typeof species>;

const detailField = z.object({
  id: z.string(),
  label: z.string(),
  /** A `choice` stores an option's id. A `text` stores any text, and its options' labels are suggestions. */
  kind: z.enum(['boolean', 'choice', 'text']),
  options: z.array(z.object({ id: z.string(), label: z.string() })),
});
export type DetailField = z.infer<typeof detailField>;

const reportType = z.object({
  id: z.string(),
  name: z.string(),
  /** A FontAwesome 6 solid icon. */
  icon: z.string(),
  species: z.array(species),
  fields: z.array(detailField),
});
export type ReportType = z.infer<typeof reportType>;

const treatmentField = z.object({
  id: z.string(),
  label: z.string(),
  multiline: z.boolean().optional(),
});
export type TreatmentField = z.infer<typeof treatmentField>;

export const catalogue = z.object({
  types: z.array(reportType),
  /** The optional texts of a job's treatment record, on every type. A type's own `fields` are needed to publish. */
  treatmentFields: z.array(treatmentField),
});
export type Catalogue = z.infer<typeof catalogue>;

/** A new report type is one more entry here. Its position picks its colour on maps and charts. */
export const CATALOGUE: Catalogue = {
  types: [
    {
      id: 'general',
      name: 'General pest',
      icon: 'bug',
      species: GENERAL_SPECIES,
      fields: [],
    },
    {
      id: 'termite',
      name: 'Termite',
      icon: 'house-crack',
      species: TERMITE_SPECIES,
      fields: [
        {
          id: 'colonyFound',
          label: 'Colony found',
          kind: 'boolean',
          options: [],
        },
        {
          id: 'damage',
          label: 'Damage',
          kind: 'choice',
          options: [
            { id: 'none', label: 'None' },
            { id: 'minor', label: 'Minor' },
            { id: 'moderate', label: 'Moderate' },
            { id: 'severe', label: 'Severe' },
          ],
        },
        {
          id: 'treatment',
          label: 'Treatment',
          kind: 'text',
          options: [
            { id: 'baiting', label: 'Baiting' },
            { id: 'soil', label: 'Chemical soil barrier' },
            { id: 'foam', label: 'Foam or dust' },
            { id: 'nest', label: 'Nest removal' },
            { id: 'fumigation', label: 'Fumigation' },
            { id: 'none', label: 'None yet' },
          ],
        },
      ],
    },
  ],
  treatmentFields: [
    { id: 'product', label: 'Product' },
    { id: 'amount', label: 'Strength or amount' },
    { id: 'areas', label: 'Areas treated' },
    { id: 'advice', label: 'Advice to the client', multiline: true },
  ],
};

export function findReportType(
  { types }: Catalogue,
  typeId: string | null,
): ReportType | undefined {
  return types.find(type => type.id === typeId);
}

export function findSpecies(
  from: Catalogue,
  typeId: string | null,
  speciesId: string | null,
): Species | undefined {
  return findReportType(from, typeId)?.species.find(
    entry => entry.id === speciesId,
  );
}

/** Every type's species. "Not identified" and "Other" come once, at the end. */
export function allSpecies({ types }: Catalogue): Species[] {
  const every = types.flatMap(type => type.species);
  const ids = every.map(entry => entry.id);
  return every.filter((entry, index) => ids.lastIndexOf(entry.id) === index);
}

const wordsOf = (text: string): string[] =>
  text.toLowerCase().match(/[a-z]+/g) ?? [];

/** Species that have, in one of their names, a word starting with each word typed. */
export function searchSpecies(list: Species[], typed: string): Species[] {
  const wanted = wordsOf(typed);
  return list.filter(entry =>
    [entry.name, entry.scientificName ?? '', ...entry.aliases].some(name => {
      const words = wordsOf(name);
      return wanted.every(start =>
        words.some(word => word.startsWith(start) || `${word}s` === start),
      );
    }),
  );
}
