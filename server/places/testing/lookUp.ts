import type { Page, Place, Point } from '@pestwatch/contract';
import type { Client } from '../../testing/client';

export async function lookUp(
  person: Client,
  text: string,
  near?: Point,
): Promise<Place[]> {
  const query = `q=${encodeURIComponent(text)}${near ? `&lat=${near.lat}&lng=${near.lng}` : ''}`;
  return (await person.get<Page<Place>>(`/geocode?${query}`)).body.items;
}
