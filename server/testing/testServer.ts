import { onTestFinished } from 'vitest';
import { createTestServer } from './createTestServer';
import type { TestServer, TestServerOptions } from './createTestServer';

export type { Client, Reply } from './client';
export type { TestServer } from './createTestServer';
export type { Person } from './people';

/** A server of the running test's own, closed when that ends. */
export async function testServer(
  options?: TestServerOptions,
): Promise<TestServer> {
  const server = await createTestServer(options);
  onTestFinished(server.close);
  return server;
}
