import type { AlertPage, Job, Page, PublicJob } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import {
  GENERAL,
  HOME,
  alertsOf,
  kmNorth,
  publishJob,
  street,
} from './testing/fixtures';

test.each([
  ['another pest', GENERAL, true],
  ['another cell', kmNorth(HOME, 8), true],
  ['another point of its cell', kmNorth(HOME, 1.25), false],
  ['other notes', { notes: 'Dog in yard' }, false],
])(
  'the alert of a job edited to %s says whether it was corrected',
  async (_what, change, corrected) => {
    const { inspector, resident } = await street();
    const { id, version } = await publishJob(inspector);
    const edit = await inspector.put<Job>(`/jobs/${id}`, {
      ...change,
      baseVersion: version,
    });
    expect(edit.error).toBeUndefined();
    expect(await alertsOf(resident)).toMatchObject([{ corrected }]);
  },
);

test('a high alert is not pushed out of the urgent ones by later low ones or news', async () => {
  const { server, inspector, editor, resident } = await street();
  for (const severity of ['high', 'medium', 'low', 'low', 'low'] as const) {
    await publishJob(inspector, { severity });
    server.advance({ hours: 1 });
  }
  await editor.post('/news', { title: 'T', summary: 'S', bodyMarkdown: 'B' });

  const { body } = await resident.get<AlertPage>('/alerts/urgent');
  expect(body.items.map(alert => alert.job?.severity)).toEqual([
    'high',
    'medium',
    'low',
  ]);
  expect(body.unreadCount).toBe(6);
});

test("nearby activity is the latest jobs, and holds one whose grid point lies beyond the alarm's edge", async () => {
  const { inspector, resident, home } = await street();
  const latest = async () =>
    (
      await resident.get<Page<PublicJob>>(`/properties/${home.id}/activity`)
    ).body.items.map(job => job.id);
  // The grid point of a job 1.87 km to the south is then 2.1 km away.
  const edge = await publishJob(inspector, kmNorth(HOME, -1.87));
  await publishJob(inspector, kmNorth(HOME, 3));
  await publishJob(inspector, { ...HOME, jobDate: '2026-11-01' });
  expect(await latest()).toEqual([edge.id]);

  for (let day = 1; day <= 5; day++)
    await publishJob(inspector, { ...HOME, jobDate: `2027-02-0${day}` });
  expect(await latest()).toEqual([
    edge.id,
    ...Array(4).fill(expect.any(String)),
  ]);
});
