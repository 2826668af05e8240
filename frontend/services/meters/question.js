import { parseReading } from '@ras/rules/reading';
import { lastEntry } from './readings';

// These explain a value below the previous one without making up a higher number.
const SAME_DIGITS = ['no_change', 'rollover', 'swapped_meters'];

function offerOf(hint, other) {
  if (other) return hint.suggestion ? 'swap' : 'move';
  if (hint.code === 'no_change') return 'unchanged';
  return hint.suggestion ? 'suggest' : null;
}

/** What taking the offer saves, as `[standing, entry]`. Each value keeps the photo that shows it. */
function entriesOf({ check, hint, standing, other, photos }) {
  const suggested = parseReading(hint.suggestion);
  if (!other) return [[standing, { ...photos, value: suggested }]];
  const wasGivenHere = parseReading(lastEntry(standing).value) === check.value;
  const there = { value: check.value, photo: photos.photo };
  if (wasGivenHere) there.photoKey = lastEntry(standing).photoKey;
  if (!hint.suggestion) return [[other, there]];
  const { photo, photoKey } = lastEntry(other);
  return [
    [standing, { value: suggested, photo, photoKey }],
    [other, there],
  ];
}

/**
 * What to ask about a checked value, or null. `offer` is `suggest`, `unchanged`, `swap`, `move` or null, and it
 * is the main answer only if it `leads`. `overwritten` is the value that a move would replace.
 */
export function questionOn(check, standing, standings, photos) {
  const [hint] = check.warnings;
  if (!hint) return null;
  const other = standings.find(({ meter }) => meter.id === hint.otherMeterId);
  const offer = other?.isOpen === false ? null : offerOf(hint, other);
  const theirs = offer === 'move' ? lastEntry(other).value : null;
  return {
    check,
    hint,
    other: other?.meter,
    offer,
    leads: offer !== null && (check.refusal !== 'below_last' || SAME_DIGITS.includes(hint.code)),
    overwritten: parseReading(theirs) === check.value ? null : theirs,
    entries: offer ? entriesOf({ check, hint, standing, other, photos }) : [],
  };
}
