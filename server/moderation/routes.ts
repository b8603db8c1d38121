import {
  hiddenJob,
  hideInput,
  idParams,
  pageOf,
  pageQuery,
  publicJob,
  showInput,
} from '@pestwatch/contract';
import type { Routes } from '../http/routes';
import { hideJob, listHiddenJobs, showJob } from './moderate';

export const moderationRoutes: Routes = (app, services) => {
  const config = { access: 'editor' } as const;

  app.post(
    '/moderation/jobs/:id/hide',
    {
      config,
      schema: {
        summary: 'Hide a published job, with a reason that its business sees',
        params: idParams,
        body: hideInput,
        response: { 200: hiddenJob },
      },
    },
    async ({ params, body: { reason } }) => ({
      ...(await hideJob(services, params.id, reason)),
      hiddenReason: reason,
    }),
  );

  app.post(
    '/moderation/jobs/:id/show',
    {
      config,
      schema: {
        summary: 'Show a hidden job again',
        params: idParams,
        body: showInput,
        response: { 200: publicJob },
      },
    },
    ({ params, body }) => showJob(services, params.id, body?.hiddenReason),
  );

  app.get(
    '/moderation/jobs',
    {
      config,
      schema: {
        summary: 'List hidden jobs, the last hidden first',
        querystring: pageQuery,
        response: { 200: pageOf(hiddenJob) },
      },
    },
    request => listHiddenJobs(services.db, request.query),
  );
};
