import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';

const VIEW = 'bounds=152,-28,154,-27&zoom=9';

test.each([
  '/public/jobs?lat=-27.46&lng=153',
  `/public/map?${VIEW}`,
  `/jobs/map?${VIEW}`,
  '/jobs?limit=5',
])(
  '%s refuses a type that is not in the catalogue, and names those that are',
  async path => {
    const { owner } = await (await testServer()).cast();
    expect((await owner.get(`${path}&type=Termite`)).status).toBe(200);
    expect((await owner.get(`${path}&type=termites`)).error?.fields).toEqual({
      type: 'The pest types are: general, termite.',
    });
  },
);
