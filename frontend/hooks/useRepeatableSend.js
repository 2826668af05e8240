import { newId } from '@/services/device/ids';
import { useDrafts } from '@/stores/drafts';
import { useDraft } from './useDraft';

/**
 * Gives `sendRepeatably(fields, send)`, which adds a `clientId`. The same fields keep their id until they get
 * through, across a restart too, so a lost answer doubles nothing and hides no edit.
 */
export function useRepeatableSend(draftKey) {
  const key = `${draftKey}:attempt`;
  const [, remember, forget] = useDraft(key, null);

  return async function sendRepeatably(fields, send) {
    const content = JSON.stringify(fields);
    // A second tap can come before the next render.
    const last = useDrafts.getState()[key];
    const clientId = last?.content === content ? last.clientId : newId();
    remember({ content, clientId });
    const result = await send({ ...fields, clientId });
    forget();
    return result;
  };
}
