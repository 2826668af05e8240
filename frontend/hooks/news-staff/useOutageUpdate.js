import { latestNote } from '@ras/rules/news';
import { UPDATE_LIMITS } from '@ras/rules/news-input';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/useNow';
import { useServerForm } from '@/hooks/useServerForm';
import { instantOf, momentOf } from '@/services/news/draft';
import { lastingFacts } from '@/services/news/passing-on';
import { addOutageUpdate } from '@/services/news/staff';
import { updateHeadline } from '@/services/news/words';

export function useOutageUpdate(post, onSaved) {
  const { t } = useTranslation('newsStaff');
  const now = useNow();
  const saved = {
    type: post.restoredAt ? 'note' : 'newEnd',
    text: '',
    endsAt: momentOf(post.endsAt),
    notify: true,
  };

  /** The end that these values give the outage, if they give it one. */
  function newEndOf({ type, endsAt }) {
    const end = type === 'newEnd' ? instantOf(endsAt) : null;
    return end && (post.restoredAt || end !== instantOf(saved.endsAt)) ? end : undefined;
  }

  function validate(values) {
    const { type, text, endsAt } = values;
    const end = Date.parse(newEndOf(values));
    const problems = {
      endsAt:
        (type === 'newEnd' && !instantOf(endsAt) && 'required') ||
        (end <= Date.parse(post.startsAt) && 'before_start') ||
        (end <= now && 'past'),
      text: text.length > UPDATE_LIMITS.text ? 'too_long' : type === 'note' && !text.trim() && 'required',
    };
    const found = Object.entries(problems).filter(([, problem]) => problem);
    return Object.fromEntries(
      found.map(([name, problem]) => [name, t(`problems.${problem}`, { limit: UPDATE_LIMITS.text })]),
    );
  }

  return useServerForm({
    draftKey: `outage-update:${post.id}`,
    namespace: 'newsStaff',
    saved,
    version: post.version,
    validate,
    // What is saved is the outage itself, and anything else is an update to it.
    describe: (values) =>
      values === saved
        ? [lastingFacts(post).replaceAll('\n', ' '), latestNote(post)]
        : [
            updateHeadline({
              restored: values.type === 'restored',
              endsAt: values.type === 'newEnd' && instantOf(values.endsAt),
            }),
            values.text,
          ],
    submit: (values, { clientId, version }) =>
      addOutageUpdate(post.id, {
        clientId,
        version,
        text: values.text.trim(),
        endsAt: newEndOf(values),
        offAgain: newEndOf(values) !== undefined,
        restored: values.type === 'restored',
        notify: values.notify,
      }),
    fromReleased: ({ text, endsAt, restored, notify }) => ({
      type: restored ? 'restored' : endsAt ? 'newEnd' : 'note',
      text,
      notify,
      ...(endsAt && { endsAt: momentOf(endsAt) }),
    }),
    onSaved,
  });
}
