import exercises from './bundledExercises.json';
import type { Exercise } from './records';

/** Too large for the start path: load this module on demand. A test checks the file's shape. */
export const BUNDLED_EXERCISES = exercises as readonly Exercise[];
