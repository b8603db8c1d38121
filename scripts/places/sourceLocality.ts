import type { Point } from '@pestwatch/contract';

/** A locality as the build collects it, before it is packed. */
export interface SourceLocality extends Point {
  name: string;
  aliases: string[];
  country: string;
  /** A state's or province's abbreviation, where we know that country's. */
  state: string;
  postcodes: string[];
  population: number;
  informal: boolean;
}
