import {
  company,
  companyQuery,
  idParams,
  pageOf,
  publicJob,
  searchQuery,
} from '@pestwatch/contract';
import type { Routes } from '../http/routes';
import { readCompany } from './company';
import { readPublicJob } from './publicJob';
import { jobSearch } from './searchJobs';

export const publicRoutes: Routes = (app, services) => {
  const { db } = services;
  const searchJobs = jobSearch(services);

  app.get(
    '/public/jobs',
    {
      schema: {
        summary: 'Search published jobs, nearest cell first, then latest',
        querystring: searchQuery,
        response: { 200: pageOf(publicJob) },
      },
    },
    request => searchJobs(request.query),
  );

  app.get(
    '/public/jobs/:id',
    {
      schema: {
        summary: 'Read a published job as the public sees it',
        params: idParams,
        response: { 200: publicJob },
      },
    },
    request => readPublicJob(db, request.params.id),
  );

  app.get(
    '/public/companies/:id',
    {
      schema: {
        summary: "Read a company's profile, and count its jobs near a point",
        params: idParams,
        querystring: companyQuery,
        response: { 200: company },
      },
    },
    request => readCompany(db, request.params.id, request.query),
  );
};
