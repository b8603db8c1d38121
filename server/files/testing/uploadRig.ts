import { randomUUID } from 'node:crypto';
import type { Attachment, Job } from '@pestwatch/contract';
import { saveDraft } from '../../jobs/testing/sampleJobs';
import type { TestServerOptions } from '../../testing/createTestServer';
import { testServer } from '../../testing/testServer';
import { filesOnDisk } from './sampleFiles';

/** A server with one draft to attach files to. */
export async function uploadRig(options?: TestServerOptions) {
  const server = await testServer(options);
  const owner = await server.owner();
  const jobPath = `/jobs/${(await saveDraft(owner)).id}`;
  const newPath = () => `${jobPath}/attachments/${randomUUID()}`;
  return {
    server,
    owner,
    jobPath,
    newPath,
    attach: (bytes: Uint8Array, name?: string) =>
      owner.upload<Attachment>(newPath(), bytes, name),
    readJob: async () => (await owner.get<Job>(jobPath)).body,
    onDisk: () => filesOnDisk(server.services.settings.dataDir),
  };
}
