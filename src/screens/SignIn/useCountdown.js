import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Counts against the clock, because timers pause while the user is in their mail app. */
export function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.round((currentTime - startTime) / 1000);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(
      () => setCurrentTime(Date.now()),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning]);

  function restartCountdown() {
    const now = Date.now();
    setStartTime(now);
    setCurrentTime(now);
  }

  return { remainingSeconds, restartCountdown };
}
