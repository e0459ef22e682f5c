import { useEffect, useEffectEvent, useState } from "react";

import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useServices } from "@/services/services";

const COUNTDOWN_SECONDS = 3;
const SECOND_MS = 1000;

interface Countdown {
  /** Null while no countdown is running. */
  remainingSeconds: number | null;
  startCountdown: () => void;
  cancelCountdown: () => void;
}

/** Marks each second with a haptic cue, as the back camera turns the screen away from the user. */
export function useCountdown(onComplete: () => void): Countdown {
  const { haptics } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const completeCountdown = useEffectEvent(onComplete);
  useAnnouncement(remainingSeconds?.toString());

  useEffect(() => {
    if (remainingSeconds === null) return;
    haptics.playCue("countdown");
    const timerId = setTimeout(() => {
      setRemainingSeconds(remainingSeconds > 1 ? remainingSeconds - 1 : null);
      if (remainingSeconds === 1) completeCountdown();
    }, SECOND_MS);
    return () => clearTimeout(timerId);
  }, [remainingSeconds, haptics]);

  return {
    remainingSeconds,
    startCountdown: () => setRemainingSeconds(COUNTDOWN_SECONDS),
    cancelCountdown: () => setRemainingSeconds(null),
  };
}
