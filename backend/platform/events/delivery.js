import { isInAudience } from './audiences.js';
import { eventsFor, oldestSeq } from './log.js';

/** Decides, at the moment of delivery, who gets a stored event and with what content. */
export function createDelivery({ db, presenters }) {
  /** Loads what the event is about once, and gives `(viewer) => data`, or null data for "not for them". */
  async function contentOf(event) {
    const presenter = presenters.get(event.type);
    const dataFor = presenter ? await presenter(event.data, event) : () => event.data;
    return (viewer) => (dataFor && isInAudience(viewer, event) && dataFor(viewer)) || null;
  }

  /** One page of a viewer's events. `seq` is where to go on from, also when all were withheld. */
  async function pageFor(viewer, { after, upTo, limit }) {
    const events = await eventsFor(db, viewer, { after, upTo, limit });
    const items = [];
    for (const event of events) {
      const data = (await contentOf(event))(viewer);
      if (data) items.push({ seq: event.seq, type: event.type, data });
    }
    return { items, seq: events.length === limit ? events.at(-1).seq : upTo };
  }

  const isLostCursor = async (after, head) => after > head || after < (await oldestSeq(db)) - 1;

  return { contentOf, pageFor, isLostCursor };
}
