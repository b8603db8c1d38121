import type { Article } from '@pestwatch/contract';
import type { FileChooser, Page } from '@playwright/test';
import { photoFile } from '../support/photos';
import { shot } from '../support/shots';
import { expect, test } from '../support/test';
import {
  button,
  confirmWith,
  field,
  inspect,
  mention,
  openTab,
  rows,
} from './steps/controls';
import { setTextScale, textFaults } from './steps/largeText';

const TITLE = 'Termite swarms start early this summer';
const BODY = `## What to look for

Winged termites fly on **humid evenings**, and leave:

- shed wings on window sills
- mud tubes on piers

> Do not disturb a nest before it is inspected.

1. Photograph it
2. Read [the guide](https://example.com/guide)

| Month | Flights |
| --- | --- |
| November | 12 |

![A mud tube](https://example.com/tube.png)

<b>Stay alert</b>`;

async function choosePicture(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Add a|Change) picture$/).click();
  await (await chooser).setFiles(file);
  await expect(button(page, 'Change picture')).toBeVisible();
}

async function publish(page: Page) {
  await button(page, 'Publish').click();
  await confirmWith(page, 'Publish');
}

async function writeArticle(page: Page) {
  await page.getByLabel('Title', { exact: true }).fill(TITLE);
  await page
    .getByLabel('Summary', { exact: true })
    .fill('A wet spring has brought flights forward by a month.');
  await page.getByRole('textbox', { name: 'Article', exact: true }).fill(BODY);
}

test('Check 11: a published article tops the feed, with its Markdown rendered', async ({
  api,
  phone,
  server,
}) => {
  const editor = await api.editor();
  await editor.call('POST', '/news', {
    title: 'Fire ants move south',
    summary: 'New nests were found near the border.',
    bodyMarkdown: 'Report any nest.',
  });
  const desk = await phone(editor);

  await button(desk, 'Write an article').click();
  await button(desk, 'Publish').click();
  await expect(desk.getByText('Enter a title.')).toBeVisible();
  await writeArticle(desk);
  await choosePicture(desk, await photoFile('timber.jpg', 3000, 2000));
  await shot(desk, 'article-editor');
  await publish(desk);
  await expect(desk.getByRole('heading', { name: TITLE })).toBeVisible();

  const page = await phone(await api.resident());
  const requested: string[] = [];
  page.on('request', request => requested.push(request.url()));
  await page.getByRole('tab', { name: 'News' }).click();
  const articles = page.getByRole('button', {
    name: /Termite swarms|Fire ants/,
  });
  await expect(articles).toContainText([TITLE, 'Fire ants move south']);
  await shot(page, 'news');
  await articles.first().click();

  await expect(
    page.getByRole('heading', { name: 'What to look for' }),
  ).toBeVisible();
  await expect(page.getByText('humid evenings', { exact: true })).toHaveCSS(
    'font-family',
    /SemiBold/,
  );
  await expect(page.getByRole('link', { name: 'the guide' })).toBeVisible();
  await expect(page.getByText('<b>Stay alert</b>')).toBeVisible();
  await expect(
    page.getByRole('img', { name: `Picture for ${TITLE}` }).locator('img'),
  ).toHaveJSProperty('naturalWidth', 2048);
  expect(
    requested.filter(
      url => url.startsWith('http') && !url.startsWith(server.url),
    ),
  ).toEqual([]);
  await shot(page, 'article');
});

test('an article survives a reload and is published whole or not at all, once', async ({
  api,
  phone,
}) => {
  const editor = await api.editor();
  const page = await phone(editor);
  await button(page, 'Write an article').click();
  await writeArticle(page);
  await page.reload();
  await expect(field(page, 'Article')).toHaveValue(BODY);
  await inspect(page, 'article-restored');

  const portrait = await photoFile('tree.jpg', 600, 900);
  await choosePicture(page, portrait);
  await page.route('**/news/pictures', route => route.abort(), { times: 1 });
  await button(page, 'Publish').click();
  await inspect(page, 'article-confirm');
  await confirmWith(page, 'Publish');
  await expect(button(page, 'Retry')).toBeVisible();
  expect(await editor.call('GET', '/news')).toMatchObject({ items: [] });

  await page.route(
    '**/api/v1/news',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await publish(page);
  await expect(button(page, 'Retry')).toBeVisible();
  await publish(page);

  const picture = page.getByRole('img', { name: `Picture for ${TITLE}` });
  await expect
    .poll(async () => {
      const box = await picture.boundingBox();
      return box && box.width / box.height;
    })
    .toBeCloseTo(600 / 900);
  await inspect(page, 'article-portrait');
  expect(await editor.call('GET', '/news')).toMatchObject({
    items: [{ title: TITLE, imageUrl: expect.any(String) }],
  });
  await button(page, 'Back').click();
  await button(page, 'Write an article').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').fill('Abandoned');
  await button(page, 'Back').click();
  await confirmWith(page, 'Discard');
  await button(page, 'Write an article').click();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('kept text whose publishing lost its reply reopens as a correction, with its picture', async ({
  api,
  phone,
}) => {
  const editor = await api.editor();
  const page = await phone(editor);
  await button(page, 'Write an article').click();
  await writeArticle(page);
  await choosePicture(page, await photoFile('tree.jpg', 60, 90));
  await page.route(
    '**/api/v1/news',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await publish(page);
  await expect(button(page, 'Retry')).toBeVisible();
  await field(page, 'Title').fill('Typed afterwards');
  await page.reload();

  await expect(mention(page, 'was already published')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Typed afterwards');
  await button(page, 'Save correction').click();
  await expect(mention(page, 'Nobody was alerted')).toBeVisible();
  expect(await editor.call('GET', '/news')).toMatchObject({
    items: [{ title: 'Typed afterwards', imageUrl: expect.any(String) }],
  });
});

test('an editor corrects an article without undoing a colleague, and removes it', async ({
  api,
  phone,
}) => {
  const colleague = await api.editor();
  const { id } = await colleague.call<Article>('POST', '/news', {
    title: 'Fire ants move nroth',
    summary: 'New nests.',
    bodyMarkdown: 'Report any nest.',
  });
  const page = await phone(await api.editor());
  await openTab(page, 'News');
  await rows(page, 'Fire ants').click();
  await button(page, 'Correct').click();
  await field(page, 'Title').fill('Fire ants move north');
  await colleague.call('PATCH', `/news/${id}`, { summary: 'Three new nests.' });

  await button(page, 'Save correction').click();
  await expect(mention(page, 'corrected since you opened it')).toBeVisible();
  await inspect(page, 'article-overtaken');
  await button(page, 'Save correction').click();

  await expect(
    page.getByRole('heading', { name: 'Fire ants move north' }),
  ).toBeVisible();
  await expect(mention(page, 'Three new nests.')).toBeVisible();
  await button(page, 'Remove').click();
  await confirmWith(page, 'Remove');
  await expect(mention(page, 'No news yet')).toBeVisible();
  await page.goto(`/news/${id}`);
  await expect(mention(page, 'This article was removed')).toBeVisible();
});

test('a wide table scrolls sideways and keeps its words whole', async ({
  api,
  phone,
}) => {
  const editor = await api.editor();
  await editor.call('POST', '/news', {
    title: 'Flights by species',
    summary: 'Counts for this summer.',
    bodyMarkdown: `| Species | Often taken for | Flights | State |
| --- | --- | --- | --- |
| Coptotermes acinaciformis | **Schedorhinotermes** | 12 | Queensland |

| Month | Flights |
| --- | --- |
| November | 12, most of them on humid evenings after rain |`,
  });
  const page = await phone(await api.resident(), {
    viewport: { width: 360, height: 740 },
  });
  await openTab(page, 'News');
  await rows(page, 'Flights by species').click();

  await expect(page.getByText('Coptotermes')).toBeVisible();
  expect(await textFaults(page)).toEqual([]);
  await expect(page.getByText('Scroll sideways')).toHaveCount(1);
  await inspect(page, 'article-table');
  await page.getByText('Coptotermes').hover();
  await page.mouse.wheel(500, 0);
  await expect(page.getByText('Queensland')).toBeInViewport({ ratio: 1 });
  await setTextScale(page, 2);
  expect(await textFaults(page)).toEqual([]);
});
