import { LIMITS } from '@ras/rules/limits';
import { CHOSEN_LIMITS, MEETING_NOTICE_DAYS, startDoubt } from '@ras/rules/news-input';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '@/hooks/useDebounced';
import { useNow } from '@/hooks/useNow';
import { only, useServerForm } from '@/hooks/useServerForm';
import { formatDate, formatDateTime } from '@/services/format';
import { editedFields, fieldsOf, formOf, formProblems, postOf } from '@/services/news/draft';
import { lastingFacts } from '@/services/news/passing-on';
import { audienceQuery, createPost, editPost } from '@/services/news/staff';
import { excerptOf } from '@/services/news/words';

const LONGEST = { title: LIMITS.postTitle, body: LIMITS.postBody, apartmentList: CHOSEN_LIMITS.text };

async function sentFields(values, upload) {
  const fields = fieldsOf(values);
  return values.photos.length > 0 ? { ...fields, imageKey: await upload(values.photos[0]) } : fields;
}

/** Whom the values reach. Nothing while the choice is empty, or the count is of an earlier one. */
function useAudience({ entrances, apartmentList }, postId) {
  const isSettled = useDebounced(apartmentList) === apartmentList;
  const isChosen = entrances?.length !== 0 && apartmentList?.trim() !== '';
  return useQuery({ ...audienceQuery({ entrances, apartmentList, postId }), enabled: isSettled && isChosen })
    .data;
}

/** The editor of `post`, or of a new one. The form and its preview each call it, and share the draft. */
export function usePostEditor(post, onSaved) {
  const { t } = useTranslation('newsStaff');
  const now = useNow();
  const draftKey = `post:${post?.id ?? 'new'}`;

  function doubtAbout(values) {
    const made = postOf(values, post, now);
    const doubt = startDoubt(post ?? {}, made, now);
    return (
      doubt &&
      t(`doubts.${doubt}`, { date: formatDate(made.startsAt, { year: true }), days: MEETING_NOTICE_DAYS })
    );
  }

  function describe(values) {
    const made = postOf(values, post, now);
    return [
      made.title,
      excerptOf(made.body),
      (made.kind !== 'outage' || (made.startsAt && made.endsAt)) && lastingFacts(made).replaceAll('\n', ' '),
      made.publishAt ? t('goesOut', { time: formatDateTime(made.publishAt) }) : t('done.published'),
      made.pinned && t('news:pinned'),
    ];
  }

  const form = useServerForm({
    draftKey,
    namespace: 'newsStaff',
    saved: formOf(post, now),
    version: post?.version,
    describe,
    validate: (values) =>
      Object.fromEntries(
        Object.entries(formProblems(values, post, now)).map(([name, problem]) => [
          name,
          t(`problems.${problem}`, { limit: LONGEST[name] }),
        ]),
      ),
    question(values) {
      const message = doubtAbout(values);
      return (
        message && {
          title: t('doubts.title'),
          message,
          confirmLabel: t('doubts.confirm'),
          cancelLabel: t('back'),
        }
      );
    },
    async submit(values, { clientId, version, edited, upload }) {
      const fields = await sentFields(values, upload);
      if (!post) return createPost({ clientId, ...fields });
      // The server ties a pin to its event only when the pin is new, or names the event's end.
      if (edited.includes('pinFollows') && fields.pinnedUntil === undefined)
        fields.pinnedUntil = postOf(values, post, now).pinnedUntil;
      return editPost(post.id, {
        ...only(editedFields(edited), fields),
        clientId,
        version,
        notify: values.notify,
      });
    },
    amend: post
      ? undefined
      : async ({ id }, values, { clientId, upload }) =>
          editPost(id, { clientId, ...(await sentFields(values, upload)) }),
    onSaved,
  });
  const audience = useAudience(form.values, post?.id);

  return {
    form,
    post,
    draftKey,
    audience,
    made: postOf(form.values, post, now),
    doubt: doubtAbout(form.values),
    now,
    /** Shows each field's problem from now on, and says whether there are none. */
    async check() {
      form.setFormikState((state) => ({ ...state, submitCount: state.submitCount + 1 }));
      return Object.keys(await form.validateForm()).length === 0 && !audience?.unknown.length;
    },
  };
}
