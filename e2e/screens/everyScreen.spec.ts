import type {
  AlertReply,
  Article,
  InspectionRequest,
  Job,
  Page as ListPage,
  Property,
} from '@pestwatch/contract';
import type { Page } from '@playwright/test';
import { fillWithSamples } from '../../scripts/demoData';
import type { Account, Api } from '../support/api';
import { seriousViolations } from '../support/axe';
import { shot } from '../support/shots';
import { expect, test } from '../support/test';
import { setTextScale, textFaults } from './steps/largeText';
import { button, mention, tab } from './steps/controls';

const SMALL_PHONE = { viewport: { width: 360, height: 740 } };
const LARGE_TEXT = 1.5;

type Samples = Awaited<ReturnType<typeof fillWithSamples>>;
type Addresses = Record<string, string>;

const first = async <Item>(account: Account, path: string) =>
  (await account.call<ListPage<Item>>('GET', path)).items[0]!;

const TOURS: Record<
  string,
  (samples: Samples, api: Api) => Promise<[Account | null, Addresses]>
> = {
  stranger: async () => [
    null,
    { signIn: '/sign-in', signUp: '/sign-up', reset: '/reset-password' },
  ],

  async inspector({ inspector }) {
    const job = await first<Job>(
      inspector,
      `/jobs?status=published&inspectorId=${inspector.id}`,
    );
    const draft = await first<Job>(inspector, '/jobs?status=draft');
    return [
      inspector,
      {
        home: '/',
        jobs: '/jobs',
        job: `/jobs/${job.id}`,
        history: `/jobs/${job.id}/history`,
        draft: `/jobs/${draft.id}`,
        photo: `/jobs/${job.id}/files/${job.attachments[0]!.id}`,
        map: '/map',
        stats: '/stats',
        account: '/account',
        leave: '/account/leave',
        email: '/account/email',
        newReport: '/report',
        editReport: `/report/${draft.id}`,
      },
    ];
  },

  async recorder({ inspector }, api) {
    const client = 'Nguyễn & Παπαδόπουλος Body Corporate';
    const job = await api.publish(inspector, {
      client,
      alsoFound: ['huntsman-spider', 'green-head-ant', 'roof-rat'],
      treatmentRecord: {
        product: 'Chlorfluazuron bait',
        amount: '400 g',
        areas: 'Subfloor and laundry',
        advice: 'Do not disturb the stations.',
      },
    });
    await inspector.call('PUT', `/jobs/${job.id}`, {
      baseVersion: job.version,
      severity: 'medium',
      notes: 'Less activity than at the first look.',
    });
    const visit = await api.draft(inspector, {
      client,
      followUpOf: job.id,
      nothingFound: true,
      species: null,
      severity: null,
      details: {},
    });
    return [
      inspector,
      {
        job: `/jobs/${job.id}`,
        form: `/report/${job.id}`,
        history: `/jobs/${job.id}/history`,
        followUp: `/report/${visit.id}`,
        profile: '/account/profile',
        email: '/account/email',
        leave: '/account/leave',
      },
    ];
  },

  async owner({ owner }) {
    const request = await first<InspectionRequest>(owner, '/requests');
    return [
      owner,
      {
        home: '/',
        team: '/team',
        requests: '/requests/business',
        request: `/request/${request.id}`,
        account: '/account',
        subscription: '/account/subscription',
        business: '/account/business',
        transfer: '/account/transfer',
        close: '/account/close',
      },
    ];
  },

  async resident({ resident, owner }) {
    const { items: alerts } = await resident.call<ListPage<AlertReply>>(
      'GET',
      '/alerts',
    );
    const alert = alerts.find(({ kind }) => kind === 'infestation')!;
    const home = await first<Property>(resident, '/properties');
    const company = `/companies/${owner.businessId}`;
    return [
      resident,
      {
        home: '/',
        notifications: '/notifications',
        alert: `/notifications/${alert.id}`,
        activity: `/activity/${alert.jobId}`,
        search: '/search',
        map: '/map',
        company: `${company}?lat=${home.lat}&lng=${home.lng}&radiusKm=5`,
        requestForm: `${company}/request`,
        requests: '/requests/resident',
        properties: '/properties',
        property: `/property/${home.id}`,
      },
    ];
  },

  async reader({ resident }) {
    const article = await first<Article>(resident, '/news');
    return [
      resident,
      {
        news: '/news',
        article: `/news/${article.id}`,
        account: '/account',
        profile: '/account/profile',
        password: '/account/password',
        banners: '/account/notifications',
        delete: '/account/delete',
        join: '/join',
        onboarding: '/set-up',
      },
    ];
  },

  async editor({ editor }) {
    const article = await first<Article>(editor, '/news');
    return [
      editor,
      {
        home: '/',
        write: '/editor/write',
        article: `/news/${article.id}`,
        correct: `/editor/write/${article.id}`,
        hidden: '/editor/hidden',
      },
    ];
  },
};

/** A button fades to the new theme's colour, and axe would judge it half-way. */
async function coloursSettled() {
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  const fades = document
    .getAnimations()
    .filter(animation => animation instanceof CSSTransition);
  for (const fade of fades) fade.finish();
}

async function inspect(page: Page, name: string) {
  await page.waitForLoadState('networkidle');
  await expect(page.getByTestId('loading-code')).toHaveCount(0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(coloursSettled);
    expect
      .soft(await seriousViolations(page), `${name}, ${colorScheme}`)
      .toEqual([]);
  }
  expect.soft(await textFaults(page), name).toEqual([]);
  await shot(page, name);

  await setTextScale(page, LARGE_TEXT);
  expect.soft(await textFaults(page), `${name}, with large text`).toEqual([]);
  await shot(page, `${name}-large`);
  await setTextScale(page, 1);
}

for (const [who, tourOf] of Object.entries(TOURS)) {
  test(`the ${who}'s screens are accessible in both themes, and fit a small phone with large text`, async ({
    api,
    phone,
  }) => {
    test.slow();
    const [account, addresses] = await tourOf(await fillWithSamples(api), api);
    const page = await phone(account, SMALL_PHONE);
    for (const [name, address] of Object.entries(addresses)) {
      await page.goto(address);
      await inspect(page, `${who}-${name}`);
      expect
        .soft(new URL(page.url()).pathname)
        .toContain(address.split('?')[0]);
    }
  });
}

test("text follows the browser's text size, up to its cap", async ({
  api,
  phone,
}) => {
  const page = await phone(await api.owner(), SMALL_PHONE);
  const heading = page.getByRole('heading', { name: 'Overview' });
  const tabLabel = page.getByRole('tab').getByText('Jobs');
  await expect(heading).toHaveCSS('font-size', '16px');

  await setTextScale(page, 2);
  await expect(heading).toHaveCSS('font-size', '32px');
  await expect(tabLabel).toHaveCSS('font-size', '15.6px');
  expect(await textFaults(page)).toEqual([]);

  await tab(page, 'Account').click();
  await expect(button(page, /^Subscription/)).toBeVisible();
  expect(await textFaults(page)).toEqual([]);
  await shot(page, 'account-largest');
});

test('dialogs, a menu and the empty, loading, error and offline states are accessible and fit', async ({
  api,
  phone,
}) => {
  test.slow();
  const owner = await api.owner();
  const page = await phone(owner, SMALL_PHONE);
  await inspect(page, 'state-newBusiness');
  await tab(page, 'Jobs').click();
  await inspect(page, 'state-empty');
  await button(page, 'Show filters').click();
  await button(page, /^Inspector/).click();
  await inspect(page, 'state-menu');

  await page.goto('/team');
  await button(page, 'Invite inspector').click();
  await page.getByRole('dialog').getByRole('textbox').fill('new@example.com');
  await inspect(page, 'state-invite');
  await page.getByRole('dialog').getByRole('button').last().click();
  await button(page, 'Done').waitFor();
  await inspect(page, 'state-code');
  await button(page, 'Done').click();
  await inspect(page, 'state-invited');

  await page.goto('/account/business');
  await button(page, /^Time zone/).click();
  await inspect(page, 'state-timeZones');

  const draft = await api.draft(owner, { species: null, lat: null, lng: null });
  await page.goto(`/jobs/${draft.id}`);
  await expect(mention(page, 'Choose the species.')).toBeVisible();
  await inspect(page, 'state-unfinished');
  await button(page, 'Delete draft').dblclick();
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspect(page, 'state-confirm');

  await page.goto('/account');
  await page.waitForLoadState('networkidle');
  const error = { code: 'internal', message: 'Something went wrong.' };
  let fail = () => {};
  await page.route('**/api/v1/news*', route => {
    fail = () => route.fulfill({ status: 500, json: { error } });
  });
  await button(page, 'News').click();
  await inspect(page, 'state-loading');
  fail();
  await button(page, 'Retry').waitFor();
  await inspect(page, 'state-error');

  await page.goto('/');
  await expect(mention(page, 'Recent jobs')).toBeVisible();
  await page.context().setOffline(true);
  await tab(page, 'Jobs').click();
  await button(page, 'Retry').waitFor();
  await inspect(page, 'state-offline');
});
