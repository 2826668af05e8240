import { readFile } from 'node:fs/promises';
import { LIMITS } from '@ras/rules/limits';
import { scope } from '../../platform/access/rules.js';
import { oneOf } from '../../platform/http/schemas.js';
import { maySeePhoto } from '../../platform/media/attachments.js';
import { notFound } from '../../platform/refusal.js';

export default function media(context) {
  const { photos } = context;

  async function sendPhoto({ params, query }, reply) {
    const bytes = await readFile(photos.fileOf(params.key, query.size)).catch((error) => {
      throw error.code === 'ENOENT' ? notFound() : error;
    });
    reply.type('image/jpeg').header('vary', 'authorization');
    return bytes;
  }

  return {
    routes: {
      'POST /media': {
        summary: 'Upload a photo; it is re-encoded without its metadata',
        role: 'user',
        scope: scope.self,
        upload: LIMITS.photoBytes,
        rate: { max: 60, minutes: 60 },
        handler: async ({ viewer, uploadPath }) => ({ key: await photos.save(viewer.id, uploadPath) }),
      },
      'GET /media/:key': {
        summary: 'A photo, for those who may see what it is attached to',
        role: 'user',
        scope: scope.custom(
          'attachment',
          async (_db, { viewer, params }) => (await maySeePhoto(context, viewer, params.key)) || null,
        ),
        query: { 'size?': oneOf(['full', 'thumb']) },
        handler: sendPhoto,
      },
    },
    jobs: [{ name: 'remove unattached photos', every: '23 * * * *', run: photos.removeUnattached }],
  };
}
