import { EMPTY_JOB } from '@pestwatch/contract';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { fillJobs } from '../jobs/testing/fillJobs';
import {
  HOME,
  accepted,
  publishNew,
  saveDraft,
} from '../jobs/testing/sampleJobs';
import { testServer } from '../testing/testServer';
import type { Client } from '../testing/testServer';

async function exported(owner: Client, query = '') {
  const { raw } = await owner.get(`/jobs/export.csv?${query}`);
  return parse<Record<string, string>>(raw, {
    bom: true,
    columns: true,
    record_delimiter: '\r\n',
  });
}

test('the export is UTF-8 for Excel, keeps line breaks in their cell, and runs no formula', async () => {
  const owner = await (await testServer()).owner();
  await publishNew(owner, {
    client: 'Nguyễn, "Bà"',
    address: '=1+1',
    notes: 'One\nTwo',
    alsoFound: ['german-cockroach', 'other'],
    otherSpecies: 'Silverfish',
    treatmentRecord: { product: '@SUM(A1)', amount: '-2+3', areas: '+roof' },
  });

  const { raw, headers } = await owner.get('/jobs/export.csv');
  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  expect([...raw.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(raw.toString()).toContain(',"One\nTwo",');
  expect(await exported(owner)).toMatchObject([
    {
      'Job date': '2027-03-15',
      Status: 'Published',
      'Client or site': 'Nguyễn, "Bà"',
      Address: "'=1+1",
      Species: 'Not identified',
      'Also found': 'German cockroach; Silverfish',
      'Termite: Colony found': 'Yes',
      'Termite: Damage': 'Moderate',
      Product: "'@SUM(A1)",
      'Strength or amount': "'-2+3",
      'Areas treated': "'+roof",
      Notes: 'One\nTwo',
      Latitude: String(HOME.lat),
    },
  ]);
});

test("the export has every job under the list's filters, once, and none of another business", async () => {
  const server = await testServer();
  const { owner, rival } = await server.cast();
  await fillJobs(
    server.db,
    Array.from({ length: 600 }, (_, number) => ({
      businessId: owner.businessId,
      inspectorId: owner.id,
      fields: { ...EMPTY_JOB, client: `Client ${number}` },
      status: 'draft' as const,
      createdAt: new Date('2027-03-01'),
    })),
  );
  const clean = await saveDraft(owner, {
    client: 'Client',
    species: null,
    nothingFound: true,
  });
  await accepted(owner.post(`/jobs/${clean.id}/archive`));
  await saveDraft(rival, { client: 'Client' });

  const drafts = await exported(owner, 'status=draft&q=client');
  expect(drafts).toHaveLength(600);
  expect(new Set(drafts.map(row => row['Client or site'])).size).toBe(600);
  expect(await exported(owner, 'type=termite')).toMatchObject([
    { Status: 'Private', Species: 'Nothing found' },
  ]);
  expect(await exported(owner, 'q=nobody')).toEqual([]);
  expect((await owner.get('/jobs/export.csv?type=bird')).status).toBe(422);
});
