import { act } from "@testing-library/react-native";

export function advanceTimers(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
