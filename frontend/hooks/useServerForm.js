import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attemptKey, forgetAttempt, sendOnce } from '@/services/attempts';
import { refresh } from '@/services/cache';
import { errorText } from '@/services/format';
import { useDrafts } from '@/stores/drafts';
import { confirm } from '@/stores/feedback';
import { useEdits } from './forms/useEdits';
import { useReleasedTry } from './forms/useReleasedTry';
import { useTurn } from './forms/useTurn';

const ALL_READABLE = {};

const differ = (one, other) => JSON.stringify(one) !== JSON.stringify(other);

/**
 * The one way to fill in and send a form. docs/app-data.md says what it promises.
 *
 * - `saved` holds the values as the server has them now, and `version` names that state.
 * - `describe(values)` gives lines of text, by which the user sees what was stored or has changed.
 * - `question(values)` may give what to `confirm` first.
 * - `submit(values, { clientId, version, edited, upload })` makes the call. It may run again for the same try.
 * - `amend(result, values, { clientId, upload, earlier })` turns what an earlier try made into these values.
 * - `fieldOfError` maps a refusal's code to its field, or is a function that gives `{ field, text }` for a refusal.
 * - `fromReleased(fields)` gives the values behind what release 1.0 sent, where the two differ.
 * - With `direct`, or without a `draftKey`, tries are not tracked: for the outbox and for signing in.
 */
export function useServerForm({
  draftKey,
  saved,
  version,
  schema,
  validate,
  describe = () => [],
  question,
  submit,
  amend,
  direct = !draftKey,
  namespace,
  fieldOfError = {},
  fromReleased,
  onSaved,
  onRefused,
}) {
  const { t } = useTranslation();
  const linesOf = (values) => describe(values).filter(Boolean);
  const current = { version, lines: version === undefined ? [] : linesOf(saved) };
  const { edits, isEdited, start, ...draft } = useEdits(draftKey, current);
  const isUnanswered = useDrafts((drafts) => Boolean(drafts[attemptKey(draftKey)]));
  const [earlier, setEarlier] = useState(null);
  const [outrun, setOutrun] = useState(null);
  const [unreadable, setUnreadable] = useState(ALL_READABLE);
  const turn = useTurn();
  const cast = (values) => (schema ? schema.cast(values, { assert: false }) : values);
  const form = useFormik({
    initialValues: { ...saved, ...edits },
    validationSchema: schema,
    validate: (values) => ({ ...validate?.(values), ...unreadable }),
    // Formik checks the values; `whenValid` sends them.
    onSubmit: async (values) => ({ values: cast(values) }),
  });

  // Fields that were not edited follow the server. Formik's own reinitialising would also hide the errors.
  const { setValues, validateForm } = form;
  const shown = JSON.stringify({ ...saved, ...edits });
  useEffect(() => {
    setValues(JSON.parse(shown), false);
  }, [shown, setValues]);

  useEffect(() => {
    if (unreadable !== ALL_READABLE) validateForm();
  }, [unreadable, validateForm]);

  function reset() {
    draft.clear();
    setEarlier(null);
    setOutrun(null);
    form.setFormikState((state) => ({
      ...state,
      errors: {},
      touched: {},
      status: undefined,
      submitCount: 0,
    }));
  }

  function finish(result) {
    if (!direct) forgetAttempt(draftKey);
    reset();
    onSaved?.(result);
  }

  function fail(error) {
    const { field, text = errorText(error, namespace) } =
      typeof fieldOfError === 'function' ? fieldOfError(error) : { field: fieldOfError[error.code] };
    if (error.code === 'moved_on') {
      setOutrun({ from: version, version: error.details.version });
      refresh([]);
    } else if (field) form.setFieldError(field, text);
    else form.setStatus(error);
    onRefused?.(error);
  }

  const whenValid = (work) =>
    turn.take(null, async () => {
      form.setStatus(undefined);
      const checked = await form.submitForm();
      const asked = checked && question?.(checked.values);
      if (checked && (!asked || (await confirm(asked)))) await work(checked.values).catch(fail);
    });

  function tryOf(values, typed, from, alsoEdited = []) {
    const touched = Object.keys(typed).filter((name) => differ(typed[name], saved[name]));
    const content = { values, version: from, edited: [...new Set([...touched, ...alsoEdited])] };
    // The user's own stored edit changes `saved`, and must not make the resend look like another.
    return { content, typed: from === undefined ? values : typed };
  }

  useReleasedTry(
    draftKey,
    (typed) => tryOf(cast({ ...saved, ...typed }), typed, start.version),
    fromReleased,
  );

  async function send(values, from, alsoEdited) {
    const thisTry = tryOf(values, edits, from, alsoEdited);
    const call = ({ values: sent, ...rest }, tools) => submit(sent, { ...rest, ...tools });
    if (direct) return finish(await call(thisTry.content));
    const outcome = await sendOnce(draftKey, thisTry, call);
    return outcome.earlier ? setEarlier(outcome.earlier) : finish(outcome.result);
  }

  function sendFrom(newVersion, values, alsoEdited) {
    if (newVersion !== undefined) draft.setStart({ ...current, version: newVersion });
    setEarlier(null);
    setOutrun(null);
    return send(values, newVersion, alsoEdited);
  }

  function change(fields) {
    if (turn.busy) return undefined;
    draft.change(fields);
    return form.setValues((values) => ({ ...values, ...fields }));
  }

  async function discard() {
    const asked = {
      title: t('edits.discardQuestion'),
      confirmLabel: t('edits.discard'),
      cancelLabel: t('back'),
    };
    if (await confirm({ ...asked, destructive: true })) reset();
  }

  const storedEarlier = earlier && {
    lines: linesOf(earlier.content.values),
    keep: () => finish(earlier.result),
    sendAnew: () =>
      whenValid(async (values) => {
        await forgetAttempt(draftKey);
        const from = version === undefined ? undefined : (earlier.result?.version ?? start.version);
        await sendFrom(from, values, earlier.content.edited);
      }),
    amend:
      amend &&
      (() =>
        whenValid(async (values) => {
          const call = (sent, tools) =>
            amend(earlier.result, sent, { ...tools, earlier: earlier.content.values });
          const outcome = await sendOnce(`${draftKey}:amend`, { content: values }, call);
          if (!outcome.earlier) return finish(outcome.result);
          await forgetAttempt(`${draftKey}:amend`);
          setEarlier({ ...outcome.earlier, content: { values: outcome.earlier.content } });
        })),
  };

  const hasMoved = outrun !== null || (start.version !== version && !isUnanswered && !turn.busy);
  const movedOn = hasMoved && {
    lines: current.lines.filter((line) => !start.lines.includes(line)),
    // Until the new state has arrived, there is nothing for the user to agree to.
    isLoading: outrun !== null && outrun.from === version && outrun.version !== version,
    sendAnyway: () => whenValid((values) => sendFrom(version, values)),
    dismiss: isEdited ? discard : reset,
  };

  const submitForm = () =>
    storedEarlier || movedOn ? undefined : whenValid((values) => send(values, start.version));

  return {
    ...form,
    namespace,
    isEdited,
    isSubmitting: turn.busy,
    storedEarlier,
    movedOn,
    change,
    discard,
    submitForm,
    handleSubmit: submitForm,
    setFieldValue: (name, value) => change({ [name]: value }),
    errorOf: (name) => (form.submitCount > 0 ? form.errors[name] : undefined),
    /** For a field that holds text which gives no value. The form is not sent until `problem` is cleared. */
    setUnreadable: (name, problem) =>
      setUnreadable((problems) => {
        const { [name]: _earlier, ...others } = problems;
        return problem ? { ...others, [name]: problem } : others;
      }),
  };
}

/** Sending only what was edited keeps another manager's changes to the other fields. */
export const only = (names, values) => Object.fromEntries(names.map((name) => [name, values[name]]));
