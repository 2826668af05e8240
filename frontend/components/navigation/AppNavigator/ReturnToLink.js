import { router, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';

const ENTRANCES = /^\/(phone|code|awaiting-link)?(\?|$)/;

/** Remembers the link that opened the app, and goes there once sign-in lets the user through. */
export default function ReturnToLink({ turnedAway, admitted }) {
  const link = useRef(useUnstableGlobalHref());
  const waiting = useRef(false);

  useEffect(() => {
    if (turnedAway) waiting.current = true;
    if (!admitted || !link.current) return;
    if (waiting.current && !ENTRANCES.test(link.current)) router.navigate(link.current);
    link.current = null;
  }, [turnedAway, admitted]);

  return null;
}
