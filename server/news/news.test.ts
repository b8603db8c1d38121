import { randomUUID } from 'node:crypto';
import type { Alert, Article, Page } from '@pestwatch/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';

const TEXT = {
  title: 'Fire ants move south',
  summary: 'New nests were found.',
  bodyMarkdown: '## Where\n\nNear **Tweed**.',
};

const picture = (width: number) =>
  sharp({ create: { width, height: 600, channels: 3, background: 'green' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'S' } })
    .jpeg()
    .toBuffer();

async function newsroom() {
  const server = await testServer();
  const [editor, resident] = [await server.editor(), await server.resident()];
  const publish = async (fields = {}) =>
    (await editor.post<Article>('/news', { ...TEXT, ...fields })).body;
  return { server, editor, resident, publish };
}

test('Check 11: a new article is at the top of the feed, as it was written', async () => {
  const { server, editor, resident, publish } = await newsroom();
  await publish({ title: 'Older' });
  server.advance({ minutes: 1 });
  const article = await publish();

  const feed = await resident.get<Page<Article>>('/news');

  expect(feed.body.items.map(({ title }) => title)).toEqual([
    TEXT.title,
    'Older',
  ]);
  expect(article).toMatchObject({
    ...TEXT,
    authorId: editor.id,
    imageUrl: null,
  });
  expect((await resident.get(`/news/${article.id}`)).body).toEqual(article);
});

test('pages neither skip nor repeat articles of the same instant', async () => {
  const { resident, publish } = await newsroom();
  const published = [await publish(), await publish(), await publish()];

  const first = await resident.get<Page<Article>>('/news?limit=2');
  const second = await resident.get<Page<Article>>(
    `/news?limit=2&cursor=${first.body.nextCursor}`,
  );

  expect(
    [...first.body.items, ...second.body.items].map(({ id }) => id).sort(),
  ).toEqual(published.map(({ id }) => id).sort());
  expect(second.body.nextCursor).toBeNull();
});

test('an article sent many times at once alerts everyone but its author, once', async () => {
  const { editor, resident, publish } = await newsroom();
  const id = randomUUID();

  await Promise.all([1, 2, 3].map(() => publish({ id })));

  expect((await resident.get<Page<Article>>('/news')).body.items).toHaveLength(
    1,
  );
  expect((await resident.get<Page<Alert>>('/alerts')).body.items).toMatchObject(
    [{ kind: 'news', articleId: id }],
  );
  expect((await editor.get<Page<Alert>>('/alerts')).body.items).toEqual([]);
});

test("a retry keeps its author's corrections, and another editor cannot take the id", async () => {
  const { server, publish } = await newsroom();
  const first = await publish();
  server.advance({ minutes: 1 });

  expect(await publish({ id: first.id, title: 'Corrected' })).toEqual({
    ...first,
    title: 'Corrected',
  });
  const other = await server.editor();
  expect((await other.post('/news', { ...TEXT, id: first.id })).status).toBe(
    409,
  );
});

test('a blank article is refused field by field', async () => {
  const { editor } = await newsroom();

  const reply = await editor.post('/news', {
    title: ' ',
    summary: '',
    bodyMarkdown: 'x'.repeat(20_001),
  });

  expect(reply.error?.fields).toEqual({
    title: 'Enter a title.',
    summary: 'Enter a summary.',
    bodyMarkdown: 'Use at most 20,000 characters.',
  });
});

test('a picture loses its metadata, gets a thumbnail, and can be replaced', async () => {
  const { editor, resident, publish } = await newsroom();
  const path = `/news/${(await publish()).id}/image`;
  expect((await resident.get(path)).status).toBe(404);

  const first = await editor.upload<Article>(path, await picture(800), 'a.jpg');
  const second = await editor.upload<Article>(
    path,
    await picture(900),
    'b.jpg',
  );

  expect(second.body.imageUrl).not.toBe(first.body.imageUrl);
  const served = await sharp((await resident.get(path)).raw).metadata();
  expect([served.width, served.exif]).toEqual([900, undefined]);
  const thumbnail = await sharp(
    (await resident.get(`${path}/thumbnail`)).raw,
  ).metadata();
  expect(thumbnail.width).toBeLessThan(900);
});

test('a PDF is no picture, and an unknown article takes none', async () => {
  const { editor, publish } = await newsroom();

  const pdf = await editor.upload(
    `/news/${(await publish()).id}/image`,
    Buffer.from('%PDF-1.7\n%%EOF'),
    'a.jpg',
  );
  const unknown = await editor.upload(
    `/news/${randomUUID()}/image`,
    await picture(800),
    'a.jpg',
  );

  expect([pdf.status, unknown.status]).toEqual([422, 404]);
});

test("an article outlives its author's account", async () => {
  const { editor, resident, publish } = await newsroom();
  const { id } = await publish();

  await editor.delete('/me', { password: editor.password });

  expect((await resident.get(`/news/${id}`)).body).toMatchObject({
    ...TEXT,
    authorId: null,
  });
});
