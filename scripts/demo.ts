import { apiOf } from '../e2e/support/api';
import { startServer } from '../e2e/support/server';
import { fillWithSamples } from './demoData';

const server = await startServer({ PORT: process.env.PORT ?? '4001' });
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => void server.stop());

const accounts = await fillWithSamples(apiOf(server)).catch(
  async (error: unknown) => {
    await server.stop();
    throw error;
  },
);
console.table(accounts, ['email', 'password']);
console.log(
  `The demo is at ${server.url}. Its data is thrown away when you stop it.`,
);
