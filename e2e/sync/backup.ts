import { afterRestore } from '../../server/db/afterRestore';
import { transact } from '../../server/db/transaction';
import { toColumns } from '../../server/jobs/jobColumns';
import { rebuildSummaries } from '../../server/jobs/testing/rebuildSummaries';
import type { TestServer } from '../../server/testing/createTestServer';

/** Copies one business's jobs and their files' records. Gives a function that restores them, as the operator would. */
export async function backUp(server: TestServer, businessId: string) {
  const { db, clock } = server.services;
  const ofBusiness = db.selectFrom('jobs').where('businessId', '=', businessId);
  const jobs = await ofBusiness.selectAll().execute();
  const files = await db
    .selectFrom('attachments')
    .selectAll()
    .where('jobId', 'in', ofBusiness.select('id'))
    .execute();

  return () =>
    transact(db, async tx => {
      await tx
        .deleteFrom('jobs')
        .where('businessId', '=', businessId)
        .execute();
      for (const job of jobs)
        await tx.insertInto('jobs').values(toColumns(job)).execute();
      for (const file of files)
        await tx.insertInto('attachments').values(file).execute();
      await rebuildSummaries(tx);
      await afterRestore(tx, clock());
    });
}
