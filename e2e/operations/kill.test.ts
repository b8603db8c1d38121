import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { AlertReply, Attachment, Job } from '@pestwatch/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  apiOf,
  call,
  completeJob,
  download,
  everyPage,
  fileForm,
  Refused,
} from '../support/api';
import { folderForTest, serverForTest } from '../support/cleanUp';
import { photoFile } from '../support/photos';
import { ENGINES, engineSettings } from '../support/postgres';
import { rounds } from '../support/rounds';

const ROUNDS = rounds(5, 50);
const WRITERS = 4;
const ALARMS = 3;

test.each(ENGINES)(
  `${ROUNDS} rounds of kill -9 lose no confirmed write on %s`,
  async engine => {
    const settings = {
      ...(await engineSettings(engine)),
      DATA_DIR: await folderForTest(),
    };
    const photo = (await photoFile('photo.jpg', 400, 300)).buffer;

    let server = await serverForTest(settings);
    const api = apiOf(server);
    const owner = await api.owner();
    await server.cli(['set-plan', owner.email, 'pro']);
    const resident = await api.resident();
    for (let made = 0; made < ALARMS; made++) await api.property(resident);

    const confirmed = {
      saved: [] as Job[],
      uploaded: [] as Attachment[],
      published: [] as Job[],
    };

    async function writeUntilKilled(url: string, onPublished: () => void) {
      try {
        for (;;) {
          const path = `/jobs/${randomUUID()}`;
          confirmed.saved.push(
            await call(
              url,
              owner.token,
              'PUT',
              path,
              completeJob({ notes: path }),
            ),
          );
          confirmed.uploaded.push(
            await call(
              url,
              owner.token,
              'PUT',
              `${path}/attachments/${randomUUID()}`,
              fileForm(photo),
            ),
          );
          confirmed.published.push(
            await call(url, owner.token, 'POST', `${path}/publish`),
          );
          onPublished();
        }
      } catch (error) {
        if (error instanceof Refused) throw error;
      }
    }

    for (const delay of fc.sample(fc.noBias(fc.nat(80)), {
      seed: 9,
      numRuns: ROUNDS,
    })) {
      let writers: Promise<unknown> | undefined;
      await new Promise<void>((busy, failed) => {
        writers = Promise.all(
          Array.from({ length: WRITERS }, () =>
            writeUntilKilled(server.url, busy),
          ),
        ).catch(error => {
          failed(error);
          throw error;
        });
      });
      await sleep(delay);
      await server.stop('SIGKILL');
      await writers;
      server = await serverForTest(settings);
    }

    const jobs = new Map(
      (await everyPage<Job>(server.url, owner.token, '/jobs')).map(job => [
        job.id,
        job,
      ]),
    );
    expect(confirmed.published.length).toBeGreaterThanOrEqual(ROUNDS);
    for (const { id, notes } of confirmed.saved)
      expect(jobs.get(id)?.notes).toBe(notes);
    for (const { id } of confirmed.published)
      expect(jobs.get(id)?.status).toBe('published');
    for (const file of confirmed.uploaded)
      expect(jobs.get(file.jobId)?.attachments).toEqual([file]);

    // Whatever was stored without a confirmation has to be whole too.
    for (const file of [...jobs.values()].flatMap(job => job.attachments)) {
      expect(await download(server.url, owner.token, file.url)).toHaveLength(
        file.sizeBytes,
      );
    }
    const alerted = (
      await everyPage<AlertReply>(server.url, resident.token, '/alerts')
    ).map(alert => alert.jobId);
    const published = [...jobs.values()].filter(
      job => job.status === 'published',
    );
    expect(alerted.sort()).toEqual(
      published.flatMap(job => Array<string>(ALARMS).fill(job.id)).sort(),
    );
  },
);
