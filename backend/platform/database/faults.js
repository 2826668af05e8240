export const DATA_GONE = 'DATA_GONE';

// A full or read-only disk, a busy or deleted file, or PostgreSQL out of reach, out of room or shutting down.
const STORAGE_CODES =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|ENOSPC|EDQUOT|EROFS|EIO|ENOENT|ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|08|53|57P|58)/;
const STORAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection)/;

export const isDamage = ({ code }) => /^(SQLITE_(CORRUPT|NOTADB)|XX00[12])/.test(code);

/** Whether the same call may succeed once the storage is back. */
export const isStorageFault = (error) =>
  error.code === DATA_GONE ||
  isDamage(error) ||
  STORAGE_CODES.test(error.code) ||
  STORAGE_MESSAGES.test(error.message);
