import multipart from '@fastify/multipart';
import { idParams } from '../../../rules/fields.js';
import {
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_MB,
  pictureQuery,
  uploadQuery,
  uploadReply,
} from '../../../rules/media.js';
import { invalid, tooLarge } from '../core/errors.js';

const readFile = async (request) => {
  try {
    return await (await request.file()).toBuffer();
  } catch (error) {
    if (error.statusCode === 413) throw tooLarge(`A photo can be at most ${MAX_UPLOAD_MB} MB.`);
    throw invalid({ file: 'Send the photo as the multipart field "file".' });
  }
};

export const mediaRoutes = async (api, { media }) => {
  await api.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5 } });

  api.post(
    '/media',
    {
      config: { access: 'newcomer', rate: 'upload' },
      schema: {
        summary: 'Upload a photo, as the multipart field "file"',
        consumes: ['multipart/form-data'],
        querystring: uploadQuery,
        response: { 201: uploadReply },
      },
    },
    async (request, reply) => {
      const sizes = await media.prepare(await readFile(request));
      return reply.created((tx) => media.store(tx, request.user, request.query.purpose, sizes));
    },
  );

  api.get(
    '/media/:id',
    {
      config: { access: 'optional' },
      schema: { summary: 'A photo', params: idParams, querystring: pictureQuery },
    },
    async ({ user, params, query }, reply) => {
      const { stream, type, isPublic } = await media.read(user, params.id, query.size);
      reply.type(type).header('cache-control', isPublic ? 'public, max-age=86400' : 'no-store');
      return stream;
    },
  );
};
