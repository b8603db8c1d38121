import type { Me } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { transact } from '../db/transaction';
import { createMembershipAlerts } from './personalAlerts';
import { alertsOf, street } from './testing/fixtures';

test('an inspector who left is named only while their account exists', async () => {
  const { server, owner, inspector } = await street();
  await transact(server.db, tx =>
    createMembershipAlerts(tx, server.services, {
      userIds: [owner.id],
      change: 'inspectorLeft',
      businessName: 'Sunny',
      memberId: inspector.id,
    }),
  );
  const latest = async () => (await alertsOf(owner))[0]?.membership;
  expect(await latest()).toEqual({
    change: 'inspectorLeft',
    businessName: 'Sunny',
    memberName: inspector.name,
  });

  await inspector.delete('/me', inspector);
  expect(await latest()).toMatchObject({ memberName: null });
});

test('two devices that each change one setting keep both changes, and the rest stay on', async () => {
  const { resident } = await street();
  await Promise.all(
    ['news', 'request'].map(kind =>
      resident.patch('/me', { notificationSettings: { [kind]: false } }),
    ),
  );
  const { user } = (await resident.get<Me>('/me')).body;
  expect(user.notificationSettings).toMatchObject({
    news: false,
    request: false,
    infestation: true,
    membership: true,
  });
});
