import {
  applyJobInput,
  EMPTY_JOB,
  type Job,
  type JobFields,
} from '@pestwatch/contract';
import { testServer } from '../../server/testing/testServer';
import { completeJob } from '../support/api';
import type { Flight } from './link';
import { Phone, type Shelf } from './phone';

export const REPORT = applyJobInput(
  EMPTY_JOB,
  completeJob({ jobDate: '2027-03-15' }),
);

export const loseRequest = (flight: Flight) => flight.lose();

export async function loseReply(flight: Flight) {
  await flight.arrive();
  await flight.lose();
}

/** An inspector's phone, and the owner working on the same jobs from elsewhere. */
export async function scene(shelf?: Shelf) {
  const server = await testServer();
  const owner = await server.owner();
  const inspector = await server.inspector(owner);
  const phone = await new Phone(server, inspector, shelf).signIn();
  const stored = async (id: string) =>
    (await owner.get<Job>(`/jobs/${id}`)).body;

  return {
    server,
    owner,
    inspector,
    phone,
    stored,
    fileNames: async (id: string) =>
      (await stored(id)).attachments.map(file => file.name).sort(),
    async ownerEdits(id: string, fields: Partial<JobFields>) {
      const baseVersion = (await stored(id)).version;
      await owner.put(`/jobs/${id}`, { ...fields, baseVersion });
    },
    async syncedDraft(fields: Partial<JobFields> = {}) {
      const id = phone.draft({ ...REPORT, ...fields });
      await phone.sync();
      return id;
    },
  };
}
