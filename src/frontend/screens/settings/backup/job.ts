import type { Report } from '../../../application/backup/progress';
import type { Step } from './StepSheet';

/** Shows a step, or with none closes the sheet. */
export type ShowStep = (step?: Step) => void;

export class Cancelled extends Error {}

const SMALLEST_ADVANCE = 0.02;

/**
 * Shows the progress of long work on the screen's own thread. Each visible advance lets the screen draw
 * and take a tap, and after Cancel the next report rejects with `Cancelled`.
 */
export function showProgress(
  show: ShowStep,
  words: Pick<Step, 'title' | 'body'>,
  canCancel: boolean,
): Report {
  let isCancelled = false;
  let shown = 0;
  const onCancel = canCancel ? () => void (isCancelled = true) : undefined;
  show({ ...words, share: 0, onCancel });

  return async (share) => {
    if (share - shown >= SMALLEST_ADVANCE || share === 1) {
      shown = share;
      show({ ...words, share, onCancel });
      await new Promise((resume) => setTimeout(resume));
    }
    if (isCancelled) throw new Cancelled();
  };
}
