import {
  historyEntry,
  idParams,
  job,
  jobExportQuery,
  pageOf,
  pageQuery,
} from '@pestwatch/contract';
import { requireKnownTypes } from '../catalogue/requireKnownTypes';
import { memberOf } from '../http/access';
import { pageWithin } from '../http/paging';
import type { Routes } from '../http/routes';
import { fileReply } from '../http/schemas';
import { keepClosedBusinessesCleared } from '../jobs/closeBusinessJobs';
import { findJob, readable } from '../jobs/jobAccess';
import { listVisits } from '../jobs/listJobs';
import { exportJobs } from './exportJobs';
import { readHistory } from './readHistory';
import { sendReport } from './sendReport';

export const recordRoutes: Routes = (app, services) => {
  const { db } = services;
  const config = { access: 'member' } as const;
  keepClosedBusinessesCleared(app, services);

  app.get(
    '/jobs/:id/visits',
    {
      config,
      schema: {
        summary: "List the business's other jobs at a job's place",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(job) },
      },
    },
    async request => {
      const row = readable(
        await findJob(db, request.params.id),
        memberOf(request),
      );
      return pageWithin(await listVisits(db, row), request.query);
    },
  );

  app.get(
    '/jobs/:id/history',
    {
      config,
      schema: {
        summary: "List a job's changes, newest first",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(historyEntry) },
      },
    },
    async request => {
      const row = readable(
        await findJob(db, request.params.id),
        memberOf(request),
      );
      return readHistory(db, row, request.query);
    },
  );

  app.get(
    '/jobs/:id/report.pdf',
    {
      config,
      schema: {
        summary: "Download the client's report of a job",
        params: idParams,
        response: { 200: fileReply },
      },
    },
    (request, reply) =>
      sendReport(services, reply, memberOf(request), request.params.id),
  );

  app.get(
    '/jobs/export.csv',
    {
      config: { access: 'owner', worksWhileSending: true },
      schema: {
        summary: "Download every job under the list's filters as CSV",
        querystring: jobExportQuery,
        response: { 200: fileReply },
      },
    },
    async (request, reply) => {
      requireKnownTypes('type', request.query.type);
      const { businessId } = memberOf(request);
      const csv = await exportJobs(db, businessId, request.query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="jobs.csv"')
        .send(csv);
    },
  );
};
