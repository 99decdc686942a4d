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
import { joinUntilAnswered, openCrowd } from '../http/crowds.js';
import { withSpool } from './spool.js';

const LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5, fieldSize: 1024, parts: 6 };
const FORM_BYTES = 64 * 1024;

const tooHeavy = () => tooLarge(`A photo can be at most ${MAX_UPLOAD_MB} MB.`);

async function* chunksOfFile(request) {
  try {
    const { file } = await request.file();
    file.once('limit', () => file.destroy(tooHeavy()));
    yield* file;
  } catch (error) {
    if (error.status === 413) throw error;
    throw invalid({ file: 'Send the photo as the multipart field "file".' });
  }
}

export const mediaRoutes = async (api, { media }) => {
  await api.register(multipart, { limits: LIMITS });
  const uploads = openCrowd('uploads');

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
      if (request.headers['content-length'] > MAX_UPLOAD_BYTES + FORM_BYTES) throw tooHeavy();
      const inTurn = joinUntilAnswered(uploads, reply);
      const sizes = await withSpool(async (spool) => {
        await spool.write(chunksOfFile(request));
        return inTurn(async () => media.prepare(await spool.read()));
      });
      return reply.created(
        (tx, stored) => stored,
        () => media.store(request.user, request.query.purpose, sizes),
      );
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
