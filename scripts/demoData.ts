import { randomUUID } from 'node:crypto';
import {
  CATALOGUE,
  dayIn,
  SEVERITIES,
  type Job,
  type JobInput,
  type Page,
  type Place,
} from '@pestwatch/contract';
import { addDays, subDays } from 'date-fns';
import {
  fileForm,
  TIME_ZONE,
  type Account,
  type Api,
  type Member,
} from '../e2e/support/api';
import { photoFile } from '../e2e/support/photos';
import { HOME, kmNorth } from '../e2e/support/places';

const SUBURBS = [
  'Paddington',
  'Red Hill',
  'Bardon',
  'Toowong',
  'Ashgrove',
  'West End',
  'New Farm',
  'Indooroopilly',
];
const JOBS = 150;

const dayFrom = (date: Date): string => dayIn(TIME_ZONE, date);
const cycle = <Item>(items: readonly Item[], turn: number): Item =>
  items[turn % items.length]!;

function sampleJob(turn: number, places: Place[]): JobInput {
  const place = cycle(places, Math.floor(turn * 1.7));
  const type = cycle(CATALOGUE.types, Math.floor(turn / 1.5) + 1);
  return {
    type: type.id,
    species: cycle(type.species.slice(0, 5), turn * turn + Math.floor(turn / 4))
      .id,
    severity: cycle(SEVERITIES, Math.floor(turn / 2)),
    // The curve thins out the older months, so that the business is growing.
    jobDate: dayFrom(
      subDays(new Date(), Math.floor(360 * (turn / JOBS) ** 1.3)),
    ),
    address: `${turn + 1} Sample Street, ${place.label}`,
    lat: place.lat + Math.sin(turn * 12.9) * 0.007,
    lng: place.lng + Math.cos(turn * 7.3) * 0.007,
    notes: 'Sample job. Activity in the subfloor, along the southern wall.',
  };
}

async function attachPhotos(member: Member, job: Job): Promise<void> {
  for (const name of ['bearer.jpg', 'joist.jpg']) {
    const { buffer } = await photoFile(name);
    await member.call(
      'PUT',
      `/jobs/${job.id}/attachments/${randomUUID()}`,
      fileForm(buffer, name),
    );
  }
}

/** Fills an empty server with a year of sample work, and returns an account for each role. */
export async function fillWithSamples(
  api: Api,
): Promise<
  Record<'owner' | 'inspector', Member> & Record<'resident' | 'editor', Account>
> {
  const owner = await api.owner();
  await owner.call('POST', '/billing/purchase', { productId: 'pro_monthly' });
  const inspector = await api.inspector(owner);
  const resident = await api.resident();
  const editor = await api.editor();
  const places = await Promise.all(
    SUBURBS.map(
      async suburb =>
        (
          await owner.call<Page<Place>>(
            'GET',
            `/geocode?q=${suburb} QLD&lat=${HOME.lat}&lng=${HOME.lng}`,
          )
        ).items[0]!,
    ),
  );

  const publish = async (turn: number): Promise<void> => {
    const member = turn % 3 === 1 ? owner : inspector;
    const job = await api.publish(member, sampleJob(turn, places));
    if (turn < 4) await attachPhotos(member, job);
  };
  const ALERTING = 4;
  for (let turn = JOBS - 1; turn >= ALERTING; turn--) await publish(turn);
  const home = await api.property(resident, {
    ...kmNorth(HOME, 1.2),
    radiusKm: 5,
    types: CATALOGUE.types.map(type => type.id),
  });
  for (let turn = ALERTING - 1; turn >= 0; turn--) await publish(turn);
  await attachPhotos(
    inspector,
    await api.draft(inspector, { address: '8 Sample Street, Paddington QLD' }),
  );

  await resident.call('POST', '/requests', {
    businessId: owner.businessId,
    propertyId: home.id,
    preferredDates: [3, 4].map(days => dayFrom(addDays(new Date(), days))),
    message: 'Sample request. There are mud trails on two of the stumps.',
    contactConsent: true,
  });
  await editor.call('POST', '/news', {
    title: 'Sample article: what termites do for the bush',
    summary:
      'Most termite species never enter a house. They recycle dead wood and open up the soil.',
    bodyMarkdown:
      '## Out in the bush\n\nTermites break down **dead wood** and return it to the soil.\n\n## Around the house\n\n- Keep timber off the ground\n- Fix leaks\n- Leave the subfloor open to inspection',
  });
  return { owner, inspector, resident, editor };
}
