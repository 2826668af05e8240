import { Refusal, malformed } from '../refusal.js';

const MULTIPART_OVERHEAD = 16 * 1024;
const BROKEN_DISK = /^(ENOSPC|EDQUOT|EACCES|EROFS|EIO)$/;

function tooLarge(maxBytes) {
  const limit = maxBytes / 1024 / 1024;
  return new Refusal(413, 'file_too_large', `The file may be at most ${limit} MB.`, { limit });
}

/** Saves the multipart field `file` to a temporary path, which lasts until the answer is sent. */
export async function receiveUpload(request, maxBytes) {
  if (!request.isMultipart())
    throw new Refusal(415, 'wrong_content_type', 'Send the file as multipart/form-data.');
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD) throw tooLarge(maxBytes);
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const { files } = await request.saveRequestFiles({ limits }).catch((error) => {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge(maxBytes);
    throw BROKEN_DISK.test(error.code) ? error : malformed('The upload must be one whole file.');
  });
  if (files[0]?.fieldname !== 'file') throw malformed('The upload needs a file in the field "file".');
  if (files[0].file.truncated) throw tooLarge(maxBytes);
  return files[0].filepath;
}
