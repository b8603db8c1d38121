import { LIMITS } from '@pestwatch/contract';

const repeated = (text: string): string =>
  text.repeat(LIMITS.addressChars).slice(0, LIMITS.addressChars).trim();

/** Texts with the most readings: crowded postcodes, states that are also words, and names that many towns share. */
export const COSTLY_TEXTS = [
  repeated('4350 0872 '),
  'la '.repeat(25),
  repeated('san jose, santa maria, san isidro, '),
  repeated('1 high st '),
  repeated('sa, '),
  repeated('santa '),
  repeated('peavbve unit maria '),
  '1 main st san',
  `${'main '.repeat(14)}san, main main main, main main 345 main richmond 0872`,
  repeated('a'),
  repeated('1-'),
  repeated('a.'),
  repeated('1 park, '),
  repeated('wa sa nt in me or '),
];
