import {
  article,
  articleChange,
  articleInput,
  articleRemoval,
  idParams,
  pageOf,
  pageQuery,
  uploadedPicture,
} from '@pestwatch/contract';
import { saveUpload } from '../files/saveUpload';
import { sendFile, sendThumbnail } from '../files/sendFile';
import type { Routes } from '../http/routes';
import { fileReply, fileUpload, noContent } from '../http/schemas';
import { findPicture, holdPicture, replacePicture } from './pictures';
import {
  findArticle,
  listArticles,
  lockArticle,
  toArticle,
} from './readArticles';
import { correctArticle, publishArticle, removeArticle } from './writeArticles';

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

  app.put(
    '/news/pictures',
    {
      config: { access: 'editor' },
      schema: {
        ...fileUpload,
        summary: 'Upload a picture, to publish or correct an article with',
        response: { 200: uploadedPicture },
      },
    },
    request =>
      saveUpload(services, request, 'images', (tx, file) =>
        holdPicture(tx, services, file),
      ),
  );

  app.patch(
    '/news/:id',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Correct an article, which alerts nobody',
        params: idParams,
        body: articleChange,
        response: { 200: article },
      },
    },
    async ({ params, body }) =>
      toArticle(await correctArticle(services, params.id, body)),
  );

  app.delete(
    '/news/:id',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Remove an article and its alerts',
        params: idParams,
        querystring: articleRemoval,
        response: { 204: noContent },
      },
    },
    async ({ params, query }, reply) => {
      await removeArticle(services, params.id, query.baseVersion);
      return reply.code(204).send();
    },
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
        await saveUpload(services, request, 'images', async (tx, file) =>
          replacePicture(tx, services, await lockArticle(tx, id), file),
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
