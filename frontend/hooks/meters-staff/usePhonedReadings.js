import { checkReading } from '@ras/rules/reading-hints';
import { formatReading, parseReading } from '@ras/rules/reading';
import { useRef, useState } from 'react';
import { useDraft } from '@/hooks/useDraft';
import { forgetAttempt, sendOnce } from '@/services/attempts';
import { sendStaffReading, typedNow } from '@/services/meters/staff';
import { useReadingDay } from './usePeriods';

/** Gives the stored `reading`, or the `earlier` one that a try with no answer had stored in its place. */
async function sendLine(meter, { text, enteredAt, generation = meter.device.generation, clientId }) {
  const key = `phoned:${meter.id}:${meter.period}`;
  const { result, earlier } = await sendOnce(
    key,
    // Only text typed in release 1.0 has an id of its own.
    { content: { value: text, enteredAt, generation }, typed: text, clientId },
    (content, attempt) => sendStaffReading(meter, { ...content, clientId: attempt.clientId }),
  );
  if (result) return { reading: result };
  await forgetAttempt(key);
  return { earlier: earlier.result.value };
}

/**
 * One apartment's readings as they are dictated. Each line is checked and saved by itself, so the next can
 * be typed meanwhile. A line's `state.stage` is `typing`, `checked` (stopped by a rule or a hint), `saving` or `saved`.
 */
export function usePhonedReadings(meters) {
  const [{ apartmentId, period }] = meters;
  const date = useReadingDay(period);
  const [typed, setTyped, clearTyped] = useDraft(`phoned:${apartmentId}:${period}`, {});
  const [states, setStates] = useState({});
  const sending = useRef(new Map());
  const savedIds = useRef(new Set());
  const setState = (id, state) => setStates((old) => ({ ...old, [id]: state }));

  const withTyped = (meter) => {
    const value = parseReading(typed[meter.id]?.text);
    return value === null ? meter : { ...meter, current: { value: formatReading(value) } };
  };
  const check = (meter, text) => checkReading({ text, date, meter, neighbours: meters.map(withTyped) });

  function type(meter, text) {
    const entry = typedNow(meter, text);
    setTyped((old) => ({ ...old, [meter.id]: entry }));
    setState(meter.id, { stage: 'typing' });
    return entry;
  }

  async function send(meter, entry) {
    setState(meter.id, { stage: 'saving' });
    const { reading, ...stop } = await sendLine(meter, entry).catch((error) => ({ error }));
    if (!reading) {
      sending.current.delete(meter.id);
      setState(meter.id, { stage: 'checked', ...stop });
      return false;
    }
    setTyped((old) => ({ ...old, [meter.id]: undefined }));
    setState(meter.id, { stage: 'saved', reading });
    savedIds.current.add(meter.id);
    return true;
  }

  /** Starts saving the line, and gives false if it needs an answer first. `insist` passes over a hint. */
  function submit(meter, { entry = typed[meter.id], insist = false } = {}) {
    if (!entry?.text.trim() || sending.current.get(meter.id)?.entry === entry) return true;
    const { refusal, warnings } = check(meter, entry.text);
    if (refusal || (warnings.length > 0 && !insist)) {
      setState(meter.id, { stage: 'checked' });
      return false;
    }
    sending.current.set(meter.id, { entry, saved: send(meter, entry) });
    return true;
  }

  /** Saves every line that can be. Gives the count saved, and the first meter that still needs attention. */
  async function finish(except = []) {
    const stopped = meters.filter((meter) => !except.includes(meter) && !submit(meter));
    const saved = await Promise.all(meters.map(({ id }) => sending.current.get(id)?.saved ?? true));
    const unfinished = meters.find((meter, at) => stopped.includes(meter) || !saved[at]);
    if (!unfinished) clearTyped();
    return { unfinished, savedCount: savedIds.current.size };
  }

  const lines = meters.map((meter) => {
    const text = typed[meter.id]?.text ?? '';
    return { meter, text, ...check(meter, text), state: states[meter.id] ?? { stage: 'typing' } };
  });
  return { lines, type, submit, finish };
}
