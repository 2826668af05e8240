import { useRef } from 'react';
import { refresh } from '@/services/cache';
import { isTemporary } from '@/services/delivery/request-error';
import { newId } from '@/services/device/ids';
import { errorText } from '@/services/format';
import i18n from '@/services/i18n';
import { confirm, dismiss, showToast, useFeedback } from '@/stores/feedback';
import { useTurn } from './forms/useTurn';

/**
 * A one-tap call to the server, as `start(subject)`. `question(subject)` may give what to `confirm` first.
 * `run(subject, { clientId })` may give the text of a toast, and a failure is shown in the words of `namespace`.
 * After a lost answer, the same subject gets the same `clientId`.
 */
export function useAction({ question, run, namespace }) {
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
      // The screen may have moved on, so that the same tap would now hit another row, or undo this one.
      const text = error.mayBeDone ? i18n.t('failures.unconfirmed') : errorText(error, namespace);
      showToast(text, { tone: 'danger' });
    }
  }

  async function start(subject) {
    const asked = question?.(subject);
    if (!asked || (await confirm(asked))) await turn.take(subject, () => perform(subject));
  }

  return { start, busy: turn.busy, running: turn.subject };
}
