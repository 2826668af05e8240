import { checkReading } from '@ras/rules/reading-hints';
import { draftOf, useDraft, useSetDraft } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import { lastEntry, metersAsEntered } from '@/services/meters/readings';
import { dialText } from '@/services/meters/words';

const keyOf = ({ meter }) => `reading:${meter.id}`;

/** What was typed for this dial in this period, and otherwise what was last given for it. */
function textOf(standing, draft) {
  const { period, generation } = standing.meter;
  if (draft?.period === period && (draft.generation ?? generation) === generation) return draft.text;
  const { value } = lastEntry(standing);
  return value ? dialText(value, standing.meter) : '';
}

/** The dial's text, kept across restarts. It changes with each key. */
export function useTypedReading(standing) {
  const [draft, setDraft] = useDraft(keyOf(standing), null);
  const { period, generation } = standing.meter;
  return { text: textOf(standing, draft), setText: (text) => setDraft({ period, generation, text }) };
}

/** The same on request, with what the rules make of it, so that the rest of the form isn't drawn with each key. */
export function useTypedReadingOnRequest(standing, standings) {
  const setDraft = useSetDraft(keyOf(standing));
  const date = useToday();
  return {
    text: () => textOf(standing, draftOf(keyOf(standing))),
    checkOf: (text) =>
      checkReading({ text, date, meter: standing.meter, neighbours: metersAsEntered(standings) }),
    clear: () => setDraft(undefined),
  };
}
