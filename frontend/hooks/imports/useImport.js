import { useRef, useState } from 'react';
import { pickDocument } from '@/services/device/documents';
import { hapticError, hapticSuccess } from '@/services/device/haptics';
import { sendImport } from '@/services/imports';

/**
 * One import from picking a file to its result. `running` and `failure.step` are `preview` or `confirm`;
 * `report` is the preview until `isDone`.
 */
export function useImport(kind) {
  const [state, setState] = useState({});
  const [replace, setReplace] = useState(false);
  const isSending = useRef(false);

  async function send(step, before, params) {
    if (isSending.current) return;
    isSending.current = true;
    setState({ ...before, running: step });
    const after = await sendImport(kind, before.picked, params).then(
      (report) => ({ report, isDone: step === 'confirm' }),
      (error) => ({ failure: { step, error } }),
    );
    isSending.current = false;
    if (after.failure) hapticError();
    if (after.isDone) hapticSuccess();
    setState({ ...before, ...after });
  }

  const preview = (picked) => send('preview', { picked }, { dryRun: true });

  async function choose() {
    const picked = await pickDocument().catch((error) => setState({ failure: { step: 'choose', error } }));
    if (!picked) return;
    setReplace(false);
    await preview(picked);
  }

  const { picked, report } = state;
  return {
    ...state,
    replace,
    setReplace,
    toStore: report ? report.imported + (replace ? report.changed : 0) : 0,
    choose,
    previewAgain: () => preview(picked),
    confirm: () => send('confirm', { picked, report }, { replace }),
  };
}
