import { fieldsOf, type Job, type Page } from '@pestwatch/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  createTestServer,
  type TestServer,
} from '../../server/testing/createTestServer';
import { openSession } from '../../server/users/sessions';
import { backUp } from './backup';
import { Ledger } from './ledger';
import { rounds } from '../support/rounds';
import { tick, type Flight } from './link';
import { User, type Pick } from './user';
import { pdfOf, Phone } from './phone';

const RUNS = Number(process.env.SYNC_RUNS ?? rounds(20, 1000));
const STEPS = 150;
const ROUNDS_TO_SETTLE = 12;

let server: TestServer;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());

function seededPick(seed: number): Pick {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 10 });
  let used = 0;
  return items => items[rolls[used++ % rolls.length]! % items.length]!;
}

async function simulate(seed: number) {
  const pick = seededPick(seed);
  const ledger = new Ledger();
  const owner = await server.owner();
  const inspector = await server.inspector(owner);
  const users = [
    new User(await new Phone(server, owner).signIn(), 'owner', ledger, pick),
    new User(
      await new Phone(server, inspector).signIn(),
      'inspector',
      ledger,
      pick,
    ),
  ];
  let observer = server.as(owner);
  const stored = async () =>
    (await observer.get<Page<Job>>('/jobs')).body.items;
  let restoreBackup = await backUp(server, owner.businessId);
  /** Restored rows can name a file that was erased since; a real backup holds the file too. */
  const erased = new Set<string>();
  /** Requests that their phone gave up on, and that may still arrive. */
  const stragglers: Flight[] = [];

  async function arrive(flight: Flight | null | undefined) {
    if (!flight) return;
    await flight.arrive();
    ledger.noteOnServer(await stored());
  }
  async function restore() {
    const fileNames = async () =>
      (await stored()).flatMap(job => job.attachments.map(file => file.name));
    const onDisk = await fileNames();
    await restoreBackup();
    const { db, clock } = server.services;
    observer = server.as({ token: await openSession(db, owner.id, clock()) });
    ledger.noteRestore(await stored());
    for (const name of await fileNames())
      if (!onDisk.includes(name)) erased.add(name);
  }
  async function deliver(flight: Flight | null) {
    await arrive(flight);
    await flight?.reply();
  }

  async function step(user: User) {
    const { phone } = user;
    const { flight } = phone.link;
    const ids = user.jobIds(inspector.id);
    const id = ids.length > 0 ? pick(ids) : undefined;
    const onJob = (act: (jobId: string) => unknown) => () =>
      phone.token && (id ? act(id) : user.create());

    const meanwhile = pick([
      tick,
      () => deliver(flight),
      () => phone.refresh(),
    ]);
    server.advance({ seconds: 1 });

    const acts: [weight: number, act: () => unknown][] = [
      [2, () => phone.token && user.create()],
      [20, onJob(jobId => user.type(jobId))],
      [4, onJob(jobId => user.attach(jobId))],
      [2, onJob(jobId => user.detach(jobId))],
      [6, onJob(jobId => user.attend(jobId))],
      [
        2,
        onJob(jobId =>
          user.perform(pick(['delete', 'file']), jobId, meanwhile),
        ),
      ],
      [
        2,
        onJob(jobId =>
          user
            .publish(jobId)
            .then(async () => ledger.noteOnServer(await stored())),
        ),
      ],
      [2, async () => (restoreBackup = await backUp(server, owner.businessId))],
      [1, () => seed % 2 === 0 && restore()],
      [10, () => phone.refresh()],
      [24, () => deliver(flight)],
      [6, () => arrive(flight)],
      [6, () => flight && stragglers.push(flight) && flight.lose()],
      [4, () => arrive(flight).then(() => flight?.lose())],
      [3, () => arrive(stragglers.shift())],
      [10, () => phone.clock.advance(pick([2_000, 120_000]))],
      [2, () => phone.queue.sender.setOnline(pick([true, true, false]))],
      [2, () => phone.restart()],
      [4, () => (phone.writesLeft = pick([0, 1, 2, 3, 4, 5]))],
      [1, () => phone.expireToken()],
      [12, () => !phone.token && phone.signIn()],
    ];
    await pick(acts.flatMap(([weight, act]) => Array(weight).fill(act)))();
    await tick();
    await user.recover();
  }

  for (let count = 0; count < STEPS; count++) await step(pick(users));

  for (const { phone } of users) {
    await phone.restart();
    const interrupted = phone.queue.interruptedForm();
    if (interrupted) phone.queue.close(interrupted);
  }
  for (let round = 0; round < ROUNDS_TO_SETTLE; round++) {
    for (const user of users) {
      const { phone } = user;
      server.advance({ seconds: 1 });
      if (!phone.token) await phone.signIn();
      for (const { id } of phone.queue.list()) await user.attend(id);
      await phone.sync(deliver);
    }
  }
  for (const straggler of stragglers) await arrive(straggler);

  const jobs = await stored();
  ledger.check(jobs);
  for (const { name, url } of jobs.flatMap(job => job.attachments))
    if (!erased.has(name))
      expect((await observer.get(url.replace('/api/v1', ''))).raw).toEqual(
        pdfOf(name),
      );

  for (const { phone } of users) {
    await phone.signIn();
    await phone.refresh();
    expect(phone.queue.list(), 'unsent work').toEqual([]);
    expect(await phone.shelf.names(), 'staged files').toEqual([]);
    expect(jobs.map(job => fieldsOf(phone.fields(job.id)!))).toEqual(
      jobs.map(fieldsOf),
    );
  }
}

test.each(Array.from({ length: RUNS }, (_, index) => index + 1))(
  'two phones lose nothing, double nothing and converge, with seed %i',
  simulate,
);
