import type { FastifyBaseLogger } from 'fastify';
import type { Db, Engine } from './db/database';
import type { Signals } from './db/signals';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

export type Clock = () => Date;

/** Everything outside the process that a feature may use. */
export interface Services {
  db: Db;
  engine: Engine;
  clock: Clock;
  settings: Settings;
  mailer: Mailer;
  signals: Signals;
  log: FastifyBaseLogger;
}
