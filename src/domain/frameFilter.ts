/** A code counts as a new scan after it was absent from the frame for this long. */
export const RESCAN_DELAY_MS = 2_000;

/** Reduces the camera's per-frame detections to one result per code. All times are in milliseconds. */
export function createFrameFilter() {
  const lastSeenTimes = new Map<string, number>();
  return {
    /** Returns true for a new scan. A new code that arrives while `isPaused` is reported by a later frame. */
    acceptFrame(code: string, time: number, isPaused: boolean): boolean {
      // The absolute value keeps a clock that was set back from suppressing the code.
      const isRepeat = Math.abs(time - (lastSeenTimes.get(code) ?? Infinity)) < RESCAN_DELAY_MS;
      if (isRepeat || !isPaused) lastSeenTimes.set(code, time);
      return !isRepeat && !isPaused;
    },
    /** Call it when the camera restarts, since the reported codes may still be in the frame. */
    restartDelays(time: number): void {
      for (const code of lastSeenTimes.keys()) lastSeenTimes.set(code, time);
    },
  };
}
