import { useDraft } from '@/hooks/useDraft';
import { reportCrash } from '@/services/device/crash-reports';
import { dropUnsentPhoto, lastEntry } from '@/services/meters/readings';
import { usePreparingPhoto } from '@/stores/photos';

/** The chosen photo, kept across restarts, and otherwise the unsent one of this period. */
export function useReadingPhoto(standing) {
  const { id, period } = standing.meter;
  const pickerId = `reading-photo:${id}`;
  const [draft, setDraft, clear] = useDraft(pickerId, null);
  const name = draft?.period === period ? draft.name : lastEntry(standing).photo;

  function choose([chosen = null]) {
    setDraft({ period, name: chosen });
    // The outbox would send it even if the form were left now.
    if (!chosen) dropUnsentPhoto(standing, name).catch(reportCrash);
  }

  return { pickerId, name, isPreparing: usePreparingPhoto(pickerId), choose, clear };
}
