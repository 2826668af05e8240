import { useRef } from 'react';
import { refresh } from '@/services/cache';
import { isTemporary } from '@/services/delivery/request-error';
import { newId } from '@/services/device/ids';
import { errorText } from '@/services/format';
import i18n from '@/services/i18n';
import { confirm, dismiss, showToast, useFeedback } from '@/stores/feedback';
import { useTurn } from './forms/useTurn';

function toastFailure(error, namespace) {
  // The screen may have moved on, so that the same tap would now hit another row, or undo this one.
  const text = error.mayBeDone ? i18n.t('failures.unconfirmed') : errorText(error, namespace);
  showToast(text, { tone: 'danger' });
}

/**
 * A one-tap call to the server, as `start(subject)`. `question(subject)` may give what to `confirm` first.
 * `run(subject, { clientId })` may give the text of a toast, and a failure is one in the words of `namespace`, unless
 * `showFailure(error)` shows it elsewhere. After a lost answer, the same subject gets the same `clientId`.
 */
export function useAction({
  question,
  run,
  namespace,
  showFailure = (error) => toastFailure(error, namespace),
}) {
  const turn = useTurn();
  const unanswered = useRef(new Map());

  async function perform(subject) {
    const key = JSON.stringify(subject);
    const clientId = unanswered.current.get(key) ?? newId();
    unanswered.current.delete(key);
    try {
      const text = await run(subject, { clientId });
      if (text) showToast(text);
      else if (useFeedback.getState().toast?.tone === 'danger') dismiss('toast');
    } catch (error) {
      if (isTemporary(error)) unanswered.current.set(key, clientId);
      if (error.status === 409) refresh([]);
      showFailure(error);
    }
  }

  async function start(subject) {
    const asked = question?.(subject);
    if (!asked || (await confirm(asked))) await turn.take(subject, () => perform(subject));
  }

  return { start, busy: turn.busy, running: turn.subject };
}
