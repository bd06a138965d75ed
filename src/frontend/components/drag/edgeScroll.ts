const EDGE = 64;
const TOP_SPEED_PER_MS = 0.8;
// After a stalled frame the list goes on from where it was, and does not leap.
const LONGEST_FRAME_MS = 50;

/** How far to scroll for a finger at `position`: nothing in the middle, faster towards either edge. */
export function edgeStep(position: number, start: number, end: number, elapsedMs: number): number {
  const depth = Math.max(0, position - (end - EDGE)) - Math.max(0, start + EDGE - position);
  return Math.max(-1, Math.min(1, depth / EDGE)) * TOP_SPEED_PER_MS * elapsedMs;
}

/** A finger held still sends no events, so a drag also runs on each frame until it is stopped. */
export function everyFrame(step: (elapsedMs: number) => void): () => void {
  let previous: number | undefined;
  let request = requestAnimationFrame(function frame(time) {
    request = requestAnimationFrame(frame);
    step(Math.min(LONGEST_FRAME_MS, time - (previous ?? time)));
    previous = time;
  });
  return () => cancelAnimationFrame(request);
}
