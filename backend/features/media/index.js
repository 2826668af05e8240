import { open, readFile } from 'node:fs/promises';
import { LIMITS } from '@ras/rules/limits';
import { isManager } from '@ras/rules/roles';
import { scope } from '../../platform/access/rules.js';
import { withinAllowance } from '../../platform/allowance.js';
import { findRow } from '../../platform/database/queries.js';
import { file, string, whole } from '../../platform/http/answers.js';
import { object, oneOf } from '../../platform/http/schemas.js';
import { maySeePhoto } from '../../platform/media/attachments.js';
import { asDownload, startsAsPdf } from '../../platform/media/documents.js';
import { notFound } from '../../platform/refusal.js';

function refuseIfMissing(error) {
  throw error.code === 'ENOENT' ? notFound() : error;
}

export default function media(context) {
  const { photos } = context;

  async function receive({ viewer, query, uploadPath, savedRequestFiles: [{ filename }] }) {
    const isDocument = isManager(viewer.role) && (query.as === 'document' || (await startsAsPdf(uploadPath)));
    if (isDocument) return photos.saveDocument(viewer.id, uploadPath, filename);
    return {
      key: await withinAllowance(context, viewer, 'photos', () => photos.save(viewer.id, uploadPath)),
    };
  }

  async function sendPhoto({ id }, size, reply) {
    const bytes = await readFile(photos.fileOf(id, size)).catch(refuseIfMissing);
    reply.type('image/jpeg');
    return bytes;
  }

  // A PDF can hold scripts, so a browser is never invited to show it as a page of ours.
  async function sendDocument({ id, name, bytes }, reply) {
    const opened = await open(photos.documentOf(id)).catch(refuseIfMissing);
    reply.type('application/pdf').headers({
      'content-length': bytes,
      'content-disposition': asDownload(name),
      'content-security-policy': 'sandbox',
    });
    return opened.createReadStream();
  }

  return {
    routes: {
      'POST /media': {
        summary:
          'Upload a photo, which is re-encoded without its metadata, or as a manager a PDF. With as=document, only a PDF',
        role: 'user',
        scope: scope.self,
        query: { 'as?': oneOf(['document']) },
        upload: LIMITS.photoBytes,
        rate: { max: 60, minutes: 60 },
        returns: object({ key: string, 'name?': string, 'bytes?': whole }),
        handler: receive,
      },
      'GET /media/:key': {
        summary: 'A photo or a document, for those who may see what it is attached to',
        role: 'user',
        scope: scope.custom('attachment', async (db, { viewer, params }) =>
          (await maySeePhoto(context, viewer, params.key)) ? findRow(db, 'media', params.key) : null,
        ),
        query: { 'size?': oneOf(['full', 'thumb']) },
        returns: file('image/jpeg', 'application/pdf'),
        handler({ row, query }, reply) {
          reply.header('vary', 'authorization');
          return row.name ? sendDocument(row, reply) : sendPhoto(row, query.size, reply);
        },
      },
    },
    jobs: [
      { name: 'remove unattached uploads', every: '23 * * * *', purges: true, run: photos.removeUnattached },
    ],
  };
}
