import { FREE_PLAN } from '@pestwatch/contract';
import type { PlanStatus, SentInvite } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { accepted, publishNew, saveDraft } from '../jobs/testing/sampleJobs';
import { BUSINESS, PASSWORD as password } from '../testing/people';
import { outcome, times } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { Person } from '../testing/testServer';

const used = async (person: Person) =>
  (await person.get<PlanStatus>('/billing')).body.publishedThisMonth;
const publish = (person: Person, count: number) =>
  Promise.all(times(count, () => publishNew(person)));
const close = (owner: Person) =>
  accepted(owner.post('/business/close', { password }));
const open = (owner: Person, timeZone = BUSINESS.timeZone) =>
  accepted(owner.post('/business', { ...BUSINESS, timeZone }));
const transfer = (owner: Person, heir: Person) =>
  accepted(owner.post('/business/transfer', { userId: heir.id, password }));
async function hire(owner: Person, { email, post }: Person) {
  await accepted(
    post(
      '/invites/redeem',
      await accepted(owner.post<SentInvite>('/invites', { email })),
    ),
  );
}

test('closing and reopening gives no new allowance until the next month', async () => {
  const server = await testServer();
  const owner = await server.owner();
  for (const { id } of await publish(owner, 5))
    await owner.post(`/jobs/${id}/archive`);
  await close(owner);
  await open(owner);
  await publish(owner, FREE_PLAN.publishedPerMonth - 5);
  await close(owner);
  await open(owner);
  expect(await used(owner)).toBe(FREE_PLAN.publishedPerMonth);
  const { id } = await saveDraft(owner);
  expect(outcome(await owner.post(`/jobs/${id}/publish`))).toBe('plan_limit');

  server.setTime('2027-03-31T14:00:00Z');
  expect(await used(owner)).toBe(0);
});

test('two people who pass businesses between them gain nothing, and count no job twice', async () => {
  const server = await testServer();
  const ana = await server.owner();
  const bo = await server.inspector(ana);
  await publish(ana, 2);
  await transfer(ana, bo);
  await publish(bo, 1);
  await transfer(bo, ana);
  expect(await used(ana)).toBe(3);

  await transfer(ana, bo);
  await publish(bo, 1);
  await close(bo);
  await open(ana);
  expect(await used(ana)).toBe(3);
  await hire(ana, bo);
  await transfer(ana, bo);
  expect(await used(bo)).toBe(4);

  const newcomer = await server.resident();
  await hire(bo, newcomer);
  await transfer(bo, newcomer);
  expect(await used(newcomer)).toBe(4);
});

test("one month's use is not charged to the next, where that has already begun", async () => {
  const server = await testServer({ now: '2027-03-31T13:00:00Z' });
  const owner = await server.owner();
  await publish(owner, 1);
  await close(owner);
  await open(owner, 'Pacific/Auckland');
  expect(await used(owner)).toBe(0);
});

test("an inspector's own business starts with a whole allowance", async () => {
  const { owner, inspector } = await (await testServer()).cast();
  await publish(inspector, 2);
  await close(owner);
  await open(inspector);
  expect(await used(inspector)).toBe(0);
});
