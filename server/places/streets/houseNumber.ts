import type { HouseRow } from '../../db/schema/addresses';

export type HouseNumber = Pick<
  HouseRow,
  'number' | 'firstNumber' | 'lastNumber'
>;

// Whatever comes before the last number is a unit, as in "10/244". The exception is an American "12 1/2".
const HOUSE_NUMBER =
  /(?<!\d)(\d{1,7}) ?([a-z]{0,2}| 1\/2)(?: ?[-–] ?(\d{1,7})([a-z]?))?$/;

export function parseHouseNumber(text: string): HouseNumber | null {
  const [, first, letter, last, lastLetter] =
    HOUSE_NUMBER.exec(text.toLowerCase()) ?? [];
  if (!first) return null;
  const firstNumber = Number(first);
  return {
    number: `${firstNumber}${letter}${last ? `-${last}${lastLetter}` : ''}`,
    firstNumber,
    lastNumber: Math.max(firstNumber, Number(last ?? 0)),
  };
}

/** The same building: "244" is in "244-246", but 245 is across the road and 244A is next door. */
export function isSameHouse(typed: HouseNumber, house: HouseNumber): boolean {
  if (typed.number === house.number) return true;
  return (
    (typed.number.includes('-') || house.number.includes('-')) &&
    typed.firstNumber <= house.lastNumber &&
    typed.lastNumber >= house.firstNumber &&
    typed.firstNumber % 2 === house.firstNumber % 2
  );
}
