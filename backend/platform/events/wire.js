import { Sender } from 'ws';

const WHOLE_TEXT = { fin: true, opcode: 1, mask: false, readOnly: false, rsv1: false };

/** A message as the bytes of one WebSocket frame, so that a broadcast is framed once and not for each socket. */
export const toWire = (message) =>
  Buffer.concat(Sender.frame(Buffer.from(JSON.stringify(message)), WHOLE_TEXT));
