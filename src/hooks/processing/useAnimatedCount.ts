import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

const INCREMENT_INTERVAL_MS = 50;

/** Counts up to `targetCount` one at a time. Under reduced motion it returns `targetCount`. */
export function useAnimatedCount(targetCount: number): number {
  const isMotionReduced = useReducedMotion();
  const [count, setCount] = useState(0);
  const isCounting = !isMotionReduced && count < targetCount;

  useEffect(() => {
    if (!isCounting) return;
    const timerId = setTimeout(() => setCount(count + 1), INCREMENT_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [count, isCounting]);

  return isCounting ? count : targetCount;
}
