/** A code counts again only after it has been out of view for this long. */
const ABSENCE_MS = 1_500;

/** Turns a scanner's frames, in which one code repeats many times, into one scan per product. */
export function createFrameFilter() {
  const lastSeenTimes = new Map<string, number>();
  return {
    /** Records a frame, and returns true when `code` has newly come into view. */
    acceptFrame(code: string, now: number): boolean {
      const lastSeenTime = lastSeenTimes.get(code) ?? -Infinity;
      lastSeenTimes.set(code, now);
      return now - lastSeenTime >= ABSENCE_MS;
    },
    /** Call when the camera resumes: a product that stayed in front of it is not a new one. */
    resume(now: number): void {
      lastSeenTimes.forEach((_, code) => lastSeenTimes.set(code, now));
    },
  };
}
