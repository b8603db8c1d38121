import {
  idParams,
  job,
  jobConflictReply,
  jobInput,
  jobInspector,
  jobListQuery,
  pageOf,
  pageQuery,
  previewQuery,
  publicJob,
  publishWarnings,
  seenJob,
  seenJobQuery,
} from '@pestwatch/contract';
import { requireKnownTypes } from '../catalogue/requireKnownTypes';
import { memberOf } from '../http/access';
import { pageWithin } from '../http/paging';
import type { Routes } from '../http/routes';
import { noContent } from '../http/schemas';
import { deleteDraft } from './deleteDraft';
import { findJob, readable } from './jobAccess';
import { viewJob } from './jobView';
import { listJobs } from './listJobs';
import { archiveJob, publishJob } from './moveJob';
import { previewJob } from './previewJob';
import { saveJob } from './saveJob';

export const jobRoutes: Routes = (app, services) => {
  const { db } = services;
  const config = { access: 'member' } as const;

  app.put(
    '/jobs/:id',
    {
      config,
      schema: {
        summary: 'Save a new draft, or edit a job',
        params: idParams,
        body: jobInput,
        response: { 200: job, 409: jobConflictReply },
      },
    },
    request =>
      saveJob(services, memberOf(request), request.params.id, request.body),
  );

  app.get(
    '/jobs',
    {
      config,
      schema: {
        summary: "List the business's jobs, latest job date first",
        querystring: jobListQuery,
        response: { 200: pageOf(job) },
      },
    },
    request => {
      requireKnownTypes('type', request.query.type);
      return listJobs(db, memberOf(request).businessId, request.query);
    },
  );

  app.get(
    '/jobs/inspectors',
    {
      config,
      schema: {
        summary: "List the business's members, past and present",
        querystring: pageQuery,
        response: { 200: pageOf(jobInspector) },
      },
    },
    async request => {
      const members = await db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select(['users.id', 'users.name'])
        .where('memberships.businessId', '=', memberOf(request).businessId)
        .orderBy('users.id')
        .execute();
      members.sort((one, other) => one.name.localeCompare(other.name));
      return pageWithin(members, request.query);
    },
  );

  app.get(
    '/jobs/:id',
    {
      config,
      schema: {
        summary: 'Read a job',
        params: idParams,
        response: { 200: job },
      },
    },
    async request => {
      const member = memberOf(request);
      const row = readable(await findJob(db, request.params.id), member);
      return viewJob(db, row, member);
    },
  );

  app.delete(
    '/jobs/:id',
    {
      config,
      schema: {
        summary: 'Delete a draft',
        params: idParams,
        querystring: seenJobQuery,
        response: { 204: noContent, 409: jobConflictReply },
      },
    },
    async (request, reply) => {
      await deleteDraft(
        services,
        memberOf(request),
        request.params.id,
        request.query,
      );
      return reply.code(204).send();
    },
  );

  app.get(
    '/jobs/:id/preview',
    {
      config,
      schema: {
        summary: 'Show what publishing a job would make public',
        params: idParams,
        querystring: previewQuery,
        response: {
          200: publicJob.extend({ warnings: publishWarnings.optional() }),
        },
      },
    },
    request =>
      previewJob(
        services,
        memberOf(request),
        request.params.id,
        request.query.warnings,
      ),
  );

  app.post(
    '/jobs/:id/publish',
    {
      config,
      schema: {
        summary: 'Publish a draft, and alert the neighbours',
        params: idParams,
        body: seenJob.nullish(),
        response: { 200: job, 409: jobConflictReply },
      },
    },
    request =>
      publishJob(
        services,
        memberOf(request),
        request.params.id,
        request.body ?? {},
      ),
  );

  app.post(
    '/jobs/:id/archive',
    {
      config,
      schema: {
        summary: 'Archive a published job, or file a draft privately',
        params: idParams,
        body: seenJob.nullish(),
        response: { 200: job, 409: jobConflictReply },
      },
    },
    request =>
      archiveJob(
        services,
        memberOf(request),
        request.params.id,
        request.body ?? {},
      ),
  );
};
