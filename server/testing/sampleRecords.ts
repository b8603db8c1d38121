import { randomUUID } from 'node:crypto';
import type { AlertPage, Business, SentInvite } from '@pestwatch/contract';
import {
  HOME,
  accepted,
  publishNew,
  saveDraft,
} from '../jobs/testing/sampleJobs';
import { HOME as PROPERTY } from '../requests/testing/requestScene';
import type { TestServer } from './createTestServer';
import type { Person } from './people';
import { geotaggedPhoto } from './pictures';

/** The cast, and the person who is about to make the call. */
export type Scene = Awaited<ReturnType<TestServer['cast']>> & {
  server: TestServer;
  caller: Person;
};

export type Identified = { id: string };

export const ARTICLE = {
  title: 'Swarms',
  summary: 'Early this year.',
  bodyMarkdown: '# Alates',
};
export const newEmail = () => `${randomUUID()}@example.com`;

// The business's records are the inspector's, and the private ones the resident's.
export const draft = ({ inspector }: Scene) => saveDraft(inspector);
export const published = ({ inspector }: Scene) => publishNew(inspector);
export const invite = ({ owner }: Scene, email = newEmail()) =>
  accepted(owner.post<SentInvite>('/invites', { email }));
const property = (person: Person) =>
  accepted(person.post<Identified>('/properties', { ...PROPERTY, ...HOME }));
export const home = ({ resident }: Scene) => property(resident);
export const article = ({ editor }: Scene) =>
  accepted(editor.post<Identified>('/news', ARTICLE));

export async function hidden(scene: Scene) {
  const { id } = await published(scene);
  return accepted(
    scene.editor.post<Identified>(`/moderation/jobs/${id}/hide`, {
      reason: 'Spam',
    }),
  );
}

export async function logo({ owner }: Scene) {
  const { logoUrl } = await accepted(
    owner.upload<Business>('/business/logo', await geotaggedPhoto()),
  );
  return { id: logoUrl?.split('/').at(-1) ?? '' };
}

export async function illustrated(scene: Scene) {
  const { id } = await article(scene);
  return accepted(
    scene.editor.upload<Identified>(
      `/news/${id}/image`,
      await geotaggedPhoto(),
    ),
  );
}

export const requestFrom = async (person: Person, { owner }: Scene) => ({
  id: randomUUID(),
  businessId: owner.businessId,
  propertyId: (await property(person)).id,
  preferredDates: ['2027-03-20'],
  message: 'Mud tubes under the deck.',
  contactConsent: true,
});
export const request = async (scene: Scene) =>
  accepted(
    scene.resident.post<Identified>(
      '/requests',
      await requestFrom(scene.resident, scene),
    ),
  );

export async function alert(scene: Scene) {
  await home(scene);
  await published(scene);
  const { items } = await accepted(scene.resident.get<AlertPage>('/alerts'));
  return { id: items[0]?.id ?? '' };
}
