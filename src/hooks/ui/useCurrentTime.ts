import dayjs, { type Dayjs } from "dayjs";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the device's time, updated on an interval and when the app returns to the foreground. */
export function useCurrentTime(): Dayjs {
  const [now, setNow] = useState(() => dayjs());
  useEffect(() => {
    const updateTime = (): void => setNow(dayjs());
    const timerId = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearInterval(timerId);
      subscription.remove();
    };
  }, []);
  return now;
}
