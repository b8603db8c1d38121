import Share from 'react-native-share';
import { forgetSharedFile, shareFile } from './shareFile';
import { memoryFs } from './testing/memoryFs';

test('the sheet gets the whole file, which stays until the next share or a sign-out', async () => {
  const large = new Uint8Array(3_200_000).fill(7, 3_100_000);
  await shareFile({ name: 'jobs.csv', mime: 'text/csv', bytes: large.buffer });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///app/Caches/shared/jobs.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
  const written = memoryFs.files.get('/app/Caches/shared/jobs.csv')!;
  expect(written).toHaveLength(large.length);
  expect(written.every((byte, index) => byte === large[index])).toBe(true);

  await shareFile({
    name: 'a.pdf',
    mime: 'application/pdf',
    bytes: new ArrayBuffer(1),
  });
  expect([...memoryFs.files.keys()]).toEqual(['/app/Caches/shared/a.pdf']);
  await forgetSharedFile();
  expect(memoryFs.files.size).toBe(0);
});
