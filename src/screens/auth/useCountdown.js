import {useEffect, useState} from 'react';

/** Count down from `durationSeconds` by the clock, because timers pause in the background. */
export function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startTime) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    const intervalId = isRunning ? setInterval(() => setCurrentTime(Date.now()), 1000) : null;
    return () => clearInterval(intervalId);
  }, [isRunning, startTime]);

  return {remainingSeconds, restartCountdown: () => setStartTime(Date.now())};
}
