import { MINUTE_MS } from '@ras/rules/durations';
import { useEffect, useState } from 'react';
import { serverNow, useClock } from '@/services/clock';
import { onForegroundChange } from '@/services/device/foreground';

/** The server's time in epoch ms, renewed whenever it passes a multiple of `stepMs`. */
export function useNow(stepMs = MINUTE_MS) {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    let timer;
    function schedule() {
      timer = setTimeout(tick, stepMs - (serverNow() % stepMs));
    }
    function tick() {
      clearTimeout(timer);
      setNow(serverNow());
      schedule();
    }
    schedule();
    const stops = [useClock.subscribe(tick), onForegroundChange(tick), () => clearTimeout(timer)];
    return () => stops.forEach((stop) => stop());
  }, [stepMs]);

  return now;
}
