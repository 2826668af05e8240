import { useRef, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { pickDocument } from '@/services/device/documents';
import { hapticError, hapticSuccess } from '@/services/device/haptics';
import { sendImport } from '@/services/imports';

function outcomeOf(error) {
  if (error.code === 'needs_choice')
    return { questions: error.details.questions, layout: error.details.layout };
  hapticError();
  return { failure: { step: 'preview', error } };
}

/**
 * One import from picking a file to its result. Each answer brings a new preview: a `report`, or `questions`, and
 * either way the `layout`. `report` is the preview until `isDone`.
 */
export function useImport(kind) {
  const [state, setState] = useState({ answers: {} });
  const latest = useRef(null);
  const { picked, answers, report } = state;

  async function preview(next, meanwhile) {
    latest.current = next;
    setState({ ...meanwhile, ...next, failure: undefined, isPreviewing: true });
    const outcome = await sendImport(kind, next.picked, { ...next.answers, dryRun: true }).then(
      (previewed) => ({ report: previewed, layout: previewed.layout }),
      // The columns stay, so that an answer that made the file unreadable can be changed.
      (error) => ({ layout: meanwhile?.layout, ...outcomeOf(error) }),
    );
    if (latest.current === next) setState({ ...next, ...outcome });
  }

  async function choose() {
    const file = await pickDocument().catch((error) =>
      setState({ answers: {}, failure: { step: 'choose', error } }),
    );
    if (file) await preview({ picked: file, answers: {} });
  }

  const confirming = useAction({
    showFailure: (error) => setState({ ...state, failure: { step: 'confirm', error } }),
    async run(query, { clientId }) {
      try {
        const stored = await sendImport(kind, picked, { ...query, clientId });
        hapticSuccess();
        setState({ picked, answers, report: stored, isDone: true });
      } catch (error) {
        if (error.code !== 'moved_on') throw error;
        await preview({ picked, answers, wasStale: true }, state);
      }
    },
  });

  function answer(given) {
    // What was said of one sheet's columns says nothing of another's.
    const kept = 'sheet' in given ? {} : answers;
    const columns = given.columns && { columns: { ...answers.columns, ...given.columns } };
    if (!confirming.busy) preview({ picked, answers: { ...kept, ...given, ...columns } }, state);
  }

  return {
    ...state,
    isConfirming: confirming.busy,
    toStore: report ? report.imported + report.replaced + (report.newUnmatched ?? 0) : 0,
    choose,
    answer,
    previewAgain: () => answer({}),
    confirm: () => confirming.start({ ...answers, version: report.version }),
  };
}
