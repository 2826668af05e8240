export const CLOSE = { tryAgain: 1013, malformed: 4400, badToken: 4401 };

// An app that stops reading is dropped at this backlog, and catches up by its cursor later.
const MOST_UNSENT_BYTES = 1024 * 1024;
const CATCH_UP_PAGE = 25;

/** The sending side of one socket: past events first, then `ready`, then the hub's. */
export class Subscriber {
  token = '';
  viewer = null;
  #socket;
  #held = [];
  #heldBytes = 0;

  constructor(socket) {
    this.#socket = socket;
  }

  isOpen() {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  turnAway() {
    this.#socket.close(CLOSE.badToken, 'unauthorized');
  }

  drop() {
    this.#socket.terminate();
  }

  #write(frame) {
    if (this.#socket.bufferedAmount > MOST_UNSENT_BYTES) this.drop();
    else if (this.isOpen()) this.#socket.send(frame, { binary: false });
  }

  send(message) {
    this.#write(JSON.stringify(message));
  }

  /** Takes a new event's frame from the hub. */
  take(frame) {
    if (!this.#held) return this.#write(frame);
    this.#held.push(frame);
    this.#heldBytes += frame.length;
    if (this.#heldBytes > MOST_UNSENT_BYTES) this.drop();
  }

  async catchUp(delivery, after, joinedAt) {
    let seq = after ?? joinedAt;
    const reset = await delivery.isLostCursor(seq, joinedAt);
    while (!reset && seq < joinedAt && this.isOpen()) {
      const page = await delivery.pageFor(this.viewer, { after: seq, upTo: joinedAt, limit: CATCH_UP_PAGE });
      await Promise.all(
        page.items.map((event) => new Promise((sent) => this.#socket.send(JSON.stringify(event), sent))),
      );
      seq = page.seq;
    }
    this.send({ type: 'ready', seq: joinedAt, now: Date.now(), ...(reset && { reset }) });
    this.#held.forEach((frame) => this.#write(frame));
    this.#held = null;
  }
}
