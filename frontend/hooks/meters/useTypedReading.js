import { checkReading } from '@ras/rules/reading-hints';
import { draftOf, useDraft, useSetDraft } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import { lastEntry, metersAsEntered } from '@/services/meters/readings';
import { dialText } from '@/services/meters/words';

const keyOf = ({ meter }) => `reading:${meter.id}`;

/** What was typed in this period, and otherwise what was last given in it. */
function textOf(standing, draft) {
  if (draft?.period === standing.meter.period) return draft.text;
  const { value } = lastEntry(standing);
  return value ? dialText(value, standing.meter) : '';
}

function useCheck({ meter }, standings) {
  const date = useToday();
  const neighbours = metersAsEntered(standings);
  return (text) => checkReading({ text, date, meter, neighbours });
}

/** The dial's text, kept across restarts, and what the rules make of it. It changes with each key. */
export function useTypedReading(standing, standings) {
  const [draft, setDraft] = useDraft(keyOf(standing), null);
  const text = textOf(standing, draft);
  const check = useCheck(standing, standings)(text);
  return { text, check, setText: (typed) => setDraft({ period: standing.meter.period, text: typed }) };
}

/** The same on request, so that the rest of the form isn't drawn again with each key. */
export function useTypedReadingOnRequest(standing, standings) {
  const setDraft = useSetDraft(keyOf(standing));
  return {
    text: () => textOf(standing, draftOf(keyOf(standing))),
    checkOf: useCheck(standing, standings),
    clear: () => setDraft(undefined),
  };
}
