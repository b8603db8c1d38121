import { randomUUID } from 'node:crypto';
import type {
  AlertPage,
  Article,
  Page,
  UploadedPicture,
} from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { sweepLooseFiles } from '../files/looseFiles';
import { geotaggedPhoto } from '../testing/pictures';
import { ARTICLE } from '../testing/sampleRecords';
import { testServer } from '../testing/testServer';

async function newsroom() {
  const server = await testServer();
  const [editor, resident] = [await server.editor(), await server.resident()];
  return {
    server,
    editor,
    resident,
    upload: async () =>
      (
        await editor.upload<UploadedPicture>(
          '/news/pictures',
          await geotaggedPhoto(),
        )
      ).body,
    publish: (fields = {}) =>
      editor.post<Article>('/news', { ...ARTICLE, ...fields }),
    feed: async () => (await resident.get<Page<Article>>('/news')).body.items,
    alerts: async () => (await resident.get<AlertPage>('/alerts')).body,
  };
}

test('an article is published with its picture, which the sweep then leaves, and a repeat changes nothing', async () => {
  const { server, resident, upload, publish, feed, alerts } = await newsroom();
  const input = { id: randomUUID(), ...(await upload()) };
  expect([await feed(), (await alerts()).items]).toEqual([[], []]);

  const { body: article } = await publish(input);
  server.advance({ hours: 1 });
  await sweepLooseFiles(server.services);

  expect((await publish(input)).body).toEqual(article);
  expect((await resident.get(article.imageUrl!)).status).toBe(200);
  expect((await alerts()).items).toHaveLength(1);
});

test('a picture that waited too long is erased, and then nothing is published', async () => {
  const { server, upload, publish, feed, alerts } = await newsroom();
  const picture = await upload();
  server.advance({ hours: 1 });
  await sweepLooseFiles(server.services);

  expect((await publish(picture)).error?.fields).toHaveProperty('pictureId');
  expect([await feed(), (await alerts()).items]).toEqual([[], []]);
});

test('two articles cannot share a picture', async () => {
  const { upload, publish } = await newsroom();
  const picture = await upload();
  await publish(picture);
  expect((await publish(picture)).status).toBe(422);
});

test('any editor corrects an article, which keeps its other fields and alerts nobody again', async () => {
  const { server, resident, upload, publish, alerts } = await newsroom();
  const { body: article } = await publish(await upload());
  await resident.post('/alerts/read', {});
  const colleague = await server.editor();
  const path = `/news/${article.id}`;
  server.advance({ minutes: 1 });

  await colleague.patch(path, { title: 'Corrected', baseVersion: 1 });

  expect((await resident.get(path)).body).toEqual({
    ...article,
    title: 'Corrected',
    version: 2,
  });
  expect(await alerts()).toMatchObject({
    items: [{ articleTitle: 'Corrected' }],
    unreadCount: 0,
  });
  await colleague.patch(path, { pictureId: null });
  expect((await resident.get(`${path}/image`)).status).toBe(404);
});

test('a correction is not undone or removed from an older screen, and its own repeat succeeds', async () => {
  const { editor, publish, feed } = await newsroom();
  const { id } = (await publish()).body;
  const path = `/news/${id}`;
  const correction = { bodyMarkdown: 'Corrected.', baseVersion: 1 };
  const { body: corrected } = await editor.patch(path, correction);

  const replies = [
    await editor.patch(path, correction),
    await editor.patch(path, { bodyMarkdown: 'Other.', baseVersion: 1 }),
    await editor.delete(`${path}?baseVersion=1`),
    await publish({ id }),
  ];

  expect(replies.map(reply => reply.status)).toEqual([200, 409, 409, 409]);
  expect(await feed()).toEqual([corrected]);
});

test('a removed article leaves the feed and the alerts, and no late retry brings it back', async () => {
  const { editor, resident, upload, publish, feed, alerts } = await newsroom();
  const { id, imageUrl } = (await publish(await upload())).body;

  const replies = [
    await editor.delete(`/news/${id}`),
    await editor.delete(`/news/${id}`),
    await publish({ id }),
    await editor.patch(`/news/${id}`, { title: 'Late' }),
    await resident.get(imageUrl!),
  ];

  expect(replies.map(reply => reply.status)).toEqual([204, 204, 409, 404, 404]);
  expect(await feed()).toEqual([]);
  expect((await alerts()).items.filter(alert => !alert.withdrawn)).toEqual([]);
});
