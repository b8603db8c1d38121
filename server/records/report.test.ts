import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { accepted, publishNew, saveDraft } from '../jobs/testing/sampleJobs';
import { geotaggedPhoto } from '../testing/pictures';
import { testServer } from '../testing/testServer';
import type { Client } from '../testing/testServer';

/** Downloads a job's report, and reads it as a PDF viewer would. */
async function readReport(member: Client, jobId: string) {
  const { headers, raw } = await member.get(`/jobs/${jobId}/report.pdf`);
  const { text } = await extractText(new Uint8Array(raw));
  return {
    headers,
    bytes: raw.length,
    text: text.join(' ').replace(/\s+/g, ' '),
    pictures: raw.toString('latin1').split('/Subtype /Image').length - 1,
  };
}

test("the client's report holds the business, the visit, the findings and the treatment, and no notes", async () => {
  const { owner, inspector } = await (await testServer()).cast();
  await accepted(inspector.patch('/me', { licenceNo: 'QBCC 1122334' }));
  await accepted(owner.upload('/business/logo', await geotaggedPhoto()));
  const { id } = await publishNew(inspector, {
    client: 'Nguyễn, Παπαδόπουλος, Иванова'.normalize('NFD'),
    alsoFound: ['other'],
    otherSpecies: 'Silverfish',
    treatmentRecord: { product: 'Foam (0.5%)', advice: 'Fix the tap.' },
    notes: 'A difficult client.',
  });
  const webp = await sharp(await geotaggedPhoto())
    .webp()
    .toBuffer();
  for (const photo of [await geotaggedPhoto(), webp])
    await accepted(
      inspector.upload(`/jobs/${id}/attachments/${randomUUID()}`, photo),
    );

  const { headers, text, pictures } = await readReport(owner, id);
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition':
      'attachment; filename="report-2027-03-15-12-private-lane.pdf"',
    'cache-control': 'no-store',
  });
  for (const line of [
    'Sunny Pest Control Licence PMT',
    'Termite report',
    'Client or site Nguyễn, Παπαδόπουλος, Иванова',
    'Address 12 Private Lane',
    'Date 15 Mar 2027',
    'Inspector Ian Inspector Inspector licence QBCC 1122334',
    'Also found Silverfish Severity High Colony found Yes Damage Moderate',
    'Product Foam (0.5%) Advice to the client Fix the tap.',
  ])
    expect(text).toContain(line);
  expect(text).not.toMatch(/difficult|Draft|Unicode/);
  expect(pictures).toBe(3);
});

test('a character that the font lacks is printed as its number, and the report says so', async () => {
  const owner = await (await testServer()).owner();
  const { id } = await saveDraft(owner, {
    client: 'Mr 王 🐜',
    species: null,
    nothingFound: true,
  });

  const { text } = await readReport(owner, id);
  expect(text).toContain('Mr [U+738B] [U+1F41C]');
  expect(text).toContain('Some characters are not in the font');
  expect(text).toMatch(/Termite report Draft .* Outcome Nothing found/);
});

test('ten photos of pure noise, which compress worst, make a report under 3 MB', async () => {
  const owner = await (await testServer()).owner();
  const { id } = await saveDraft(owner);
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const photo = await sharp({
    create: { width: 900, height: 900, channels: 3, background: 'grey', noise },
  })
    .jpeg()
    .toBuffer();
  for (let count = 0; count < 10; count++)
    await accepted(
      owner.upload(`/jobs/${id}/attachments/${randomUUID()}`, photo),
    );

  const { bytes, pictures } = await readReport(owner, id);
  expect(pictures).toBe(10);
  expect(bytes).toBeLessThan(3e6);
});
