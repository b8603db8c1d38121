import {
  article,
  articleInput,
  idParams,
  pageOf,
  pageQuery,
} from '@pestwatch/contract';
import { saveUpload } from '../files/saveUpload';
import { sendFile, sendThumbnail } from '../files/sendFile';
import type { Routes } from '../http/routes';
import { fileReply, fileUpload } from '../http/schemas';
import {
  findArticle,
  listArticles,
  publishArticle,
  toArticle,
} from './articles';
import { findPicture, replacePicture } from './pictures';

export const newsRoutes: Routes = (app, services) => {
  const { db } = services;

  app.post(
    '/news',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Publish an article',
        body: articleInput,
        response: { 200: article },
      },
    },
    async ({ caller, body }) =>
      toArticle(await publishArticle(services, caller.userId, body)),
  );

  app.get(
    '/news',
    {
      schema: {
        summary: 'List articles, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(article) },
      },
    },
    ({ query }) => listArticles(db, query),
  );

  app.get(
    '/news/:id',
    {
      schema: {
        summary: 'Read an article',
        params: idParams,
        response: { 200: article },
      },
    },
    async ({ params }) => toArticle(await findArticle(db, params.id)),
  );

  app.put(
    '/news/:id/image',
    {
      config: { access: 'editor' },
      schema: {
        ...fileUpload,
        summary: "Set an article's picture",
        params: idParams,
        response: { 200: article },
      },
    },
    async request => {
      const { id } = await findArticle(db, request.params.id);
      return toArticle(
        await saveUpload(services, request, 'images', (tx, file) =>
          replacePicture(tx, services, id, file),
        ),
      );
    },
  );

  app.get(
    '/news/:id/image',
    {
      schema: {
        summary: "Download an article's picture",
        params: idParams,
        response: { 200: fileReply },
      },
    },
    async ({ params }, reply) =>
      sendFile(services, reply, await findPicture(db, params.id)),
  );

  app.get(
    '/news/:id/image/thumbnail',
    {
      schema: {
        summary: "Download an article's thumbnail",
        params: idParams,
        response: { 200: fileReply },
      },
    },
    async ({ params }, reply) =>
      sendThumbnail(services, reply, (await findPicture(db, params.id)).key),
  );
};
