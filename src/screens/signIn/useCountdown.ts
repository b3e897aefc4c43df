import {useEffect, useState} from 'react';

interface Countdown {
  remainingSeconds: number;
  start(seconds: number): void;
}

/** Counts against a deadline, so that time spent reading the code in another app counts too. */
export function useCountdown(initialSeconds = 0): Countdown {
  const [now, setNow] = useState(Date.now);
  const [deadline, setDeadline] = useState(now + initialSeconds * 1000);
  const isRunning = now < deadline;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return {
    remainingSeconds: Math.max(0, Math.ceil((deadline - now) / 1000)),
    start(seconds) {
      const startTime = Date.now();
      setNow(startTime);
      setDeadline(startTime + seconds * 1000);
    },
  };
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
