import { useState } from 'react';
import { useDraft } from '@/hooks/useDraft';

const NO_EDITS = {};

/**
 * What the user has changed in a form, kept as a draft if it has a key. `start` is what the thing was at the first
 * change, as `{ version, lines }`.
 */
export function useEdits(draftKey, current) {
  const kept = useDraft(draftKey, NO_EDITS);
  const passing = useState(NO_EDITS);
  const [edits, setEdits] = draftKey ? kept : passing;
  const [start, setStart, clearStart] = useDraft(draftKey && `${draftKey}:start`, null);
  const isEdited = edits !== NO_EDITS;
  const isVersioned = current.version !== undefined;

  return {
    edits,
    isEdited,
    // A draft that names no start is older than any version.
    start: isVersioned && isEdited ? (start ?? { version: '', lines: [] }) : current,
    setStart,
    change(fields) {
      if (isVersioned && !isEdited) setStart(current);
      setEdits((earlier) => ({ ...earlier, ...fields }));
    },
    clear() {
      setEdits(draftKey ? undefined : NO_EDITS);
      if (start) clearStart();
    },
  };
}
