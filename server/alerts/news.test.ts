import type { AlertPage, Article } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import type { Client } from '../testing/client';
import { RELEASED, releasedServer } from '../testing/releasedServer';
import { alertsOf, publishJob, street } from './testing/fixtures';

const write = async (editor: Client, title: string) =>
  (
    await editor.post<Article>('/news', {
      title,
      summary: 'Soon',
      bodyMarkdown: 'Text',
    })
  ).body;

const unreadCount = async (reader: Client) =>
  (await reader.get<AlertPage>('/alerts')).body.unreadCount;

test('an article stores nothing for each reader, is read by each alone, and is not for later accounts', async () => {
  const { server, editor, resident, owner } = await street();
  await write(editor, 'First');
  await write(editor, 'Second');
  expect(await server.db.selectFrom('alerts').select('id').execute()).toEqual(
    [],
  );

  const [alert] = await alertsOf(resident);
  await resident.post('/alerts/read', { ids: [alert!.id] });
  expect((await resident.get(`/alerts/${alert!.id}`)).body).toEqual({
    ...alert,
    read: true,
  });
  expect([await unreadCount(resident), await unreadCount(owner)]).toEqual([
    1, 2,
  ]);
  await owner.post('/alerts/read');
  await write(editor, 'Third');
  expect(await alertsOf(owner, '?unread=true')).toMatchObject([
    { articleTitle: 'Third' },
  ]);

  server.advance({ seconds: 1 });
  const newcomer = await server.resident();
  expect(await alertsOf(newcomer)).toEqual([]);
  expect((await newcomer.get(`/alerts/${alert!.id}`)).status).toBe(404);
});

test('news and other alerts page as one list, and a removed article leaves it', async () => {
  const { server, editor, owner, resident } = await street();
  const made: string[] = [];
  for (const step of 'nnjnjjn') {
    made.unshift(
      (await (step === 'n' ? write(editor, 'News') : publishJob(owner))).id,
    );
    server.advance({ minutes: 1 });
  }
  const listed = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const { body }: { body: AlertPage } = await resident.get(
      `/alerts?limit=2${cursor && `&cursor=${cursor}`}`,
    );
    listed.push(...body.items.map(alert => alert.jobId ?? alert.articleId));
    cursor = body.nextCursor;
  }
  expect(listed).toEqual(made);

  await editor.delete(`/news/${made[0]}`);
  expect(await alertsOf(resident)).toHaveLength(6);
  expect(await unreadCount(resident)).toBe(6);
});

test("the first release's news alerts stay beside new ones, and show as withdrawn once their article is removed", async () => {
  const { editor, owner } = await releasedServer();
  const { id } = await write(editor, 'New');
  const news = async () =>
    (await alertsOf(owner))
      .filter(alert => alert.kind === 'news')
      .map(alert => [alert.articleId, alert.withdrawn])
      .sort();
  expect(await news()).toEqual(
    [
      [id, false],
      [RELEASED.articleId, false],
    ].sort(),
  );

  await editor.delete(`/news/${RELEASED.articleId}`);
  expect(await news()).toContainEqual([RELEASED.articleId, true]);
});
