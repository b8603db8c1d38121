import { planStatus, purchaseInput } from '@pestwatch/contract';
import { memberOf } from '../http/access';
import type { Routes } from '../http/routes';
import { purchasePro, readPlanStatus } from './purchase';

export const billingRoutes: Routes = (app, services) => {
  app.get(
    '/billing',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The plan and its use',
        response: { 200: planStatus },
      },
    },
    request => readPlanStatus(services, memberOf(request)),
  );

  app.post(
    '/billing/purchase',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Upgrade to Pro for 30 days',
        body: purchaseInput,
        response: { 200: planStatus },
      },
    },
    async request => {
      const owner = memberOf(request);
      await purchasePro(services, owner);
      return readPlanStatus(services, owner);
    },
  );
};
