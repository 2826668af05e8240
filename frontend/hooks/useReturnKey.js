import { useTranslation } from 'react-i18next';

/**
 * Props for an input's return key. iOS's number pads have none, so React Native puts a button above them,
 * but only when asked, and in English unless it is given a label.
 */
export function useReturnKey(enterKeyHint) {
  const { t } = useTranslation();
  return { enterKeyHint, inputAccessoryViewButtonLabel: t([`returnKey.${enterKeyHint}`, 'done']) };
}
