import type {
  AlertPage,
  InspectionRequest,
  Property,
  RequestStatus,
} from '@pestwatch/contract';
import type { Person } from '../../testing/people';
import { testServer } from '../../testing/testServer';

export const HOME = {
  label: 'Home',
  address: '12 Given Tce, Paddington QLD 4064',
  lat: -27.4603,
  lng: 153.0071,
  radiusKm: 2,
  types: ['termite'],
  alarmOn: true,
};

export const VISIT = '2027-03-20T23:00:00.000Z';

/** The usual cast, with a resident who has a property to ask about. */
export async function requestScene() {
  const server = await testServer();
  const cast = await server.cast();
  const { body: property } = await cast.resident.post<Property>(
    '/properties',
    HOME,
  );

  const input = {
    businessId: cast.owner.businessId,
    propertyId: property.id,
    preferredDates: ['2027-03-20'],
    message: 'Mud tubes under the deck.',
    contactConsent: true,
  };
  const send = (changes: object = {}, by = cast.resident) =>
    by.post<InspectionRequest>('/requests', { ...input, ...changes });
  /** One more request, which needs its own property while another is pending. */
  async function sendAnother() {
    const { body: another } = await cast.resident.post<Property>(
      '/properties',
      HOME,
    );
    const reply = await send({ propertyId: another.id });
    await cast.resident.delete(`/properties/${another.id}`);
    return reply;
  }
  const move = (
    by: Pick<Person, 'patch'>,
    id: string,
    status: RequestStatus,
    scheduledAt = VISIT,
  ) => by.patch<InspectionRequest>(`/requests/${id}`, { status, scheduledAt });

  return { server, ...cast, property, input, send, sendAnother, move };
}

/** The moves that the person was alerted to, in alphabetical order. */
export async function movesHeardBy(person: Person) {
  const { body } = await person.get<AlertPage>('/alerts');
  return body.items.flatMap(alert => alert.request?.status ?? []).sort();
}
