import { expect, test, vi } from 'vitest';
import { testServer } from '../testing/testServer';
import { sharedRead } from './sharedRead';

test('reads that come together share a statement, and each gets its own rows', async () => {
  const { db } = await testServer();
  const statements = vi.spyOn(db.getExecutor(), 'executeQuery');
  const read = sharedRead(
    (db, wanted: { version: number }[]) =>
      db
        .selectFrom('restoreState')
        .select('firstVersion')
        .where(
          'firstVersion',
          'in',
          wanted.map(({ version }) => version),
        ),
    (row, { version }) => row.firstVersion === version,
  );
  const versions = Array.from({ length: 20 }, (_, index) => index % 2);
  const answers = await Promise.all(
    versions.map(version => read(db, { version })),
  );
  expect(answers.map(rows => rows.length)).toEqual(versions);
  expect(
    statements.mock.calls.filter(([{ sql }]) => sql.includes('restoreState')),
  ).toHaveLength(2);
});
