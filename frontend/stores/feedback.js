import { SECOND_MS } from '@ras/rules/durations';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { holdTaps } from './taps';

const SHORTEST_SHOWING_MS = 4 * SECOND_MS;
const READING_MS_A_LETTER = 60;

export const useFeedback = create(() => ({ toast: null, banner: null, dialog: null, hosts: [] }));

const timers = {};

export function dismiss(kind) {
  clearTimeout(timers[kind]);
  useFeedback.setState({ [kind]: null });
}

function show(kind, content, spoken) {
  clearTimeout(timers[kind]);
  timers[kind] = setTimeout(() => dismiss(kind), SHORTEST_SHOWING_MS + spoken.length * READING_MS_A_LETTER);
  useFeedback.setState({ [kind]: content });
  AccessibilityInfo.announceForAccessibility(spoken);
}

export const showToast = (text, { tone = 'brand' } = {}) => show('toast', { text, tone }, text);

export const raiseBanner = (banner) =>
  show('banner', banner, `${banner.title}. ${(banner.body ?? '').slice(0, 80)}`);

/** Asks a question, and gives true for its confirming button. A newer question answers the older with false. */
export function confirm(question) {
  useFeedback.getState().dialog?.answer(false);
  holdTaps();
  return new Promise((resolve) => {
    const answer = (confirmed) => {
      holdTaps();
      dismiss('dialog');
      resolve(confirmed);
    };
    useFeedback.setState({ dialog: { ...question, answer } });
  });
}

export function addHost(id) {
  useFeedback.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () => useFeedback.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
}
