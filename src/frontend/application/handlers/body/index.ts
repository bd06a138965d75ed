import { exerciseHandlers } from './exercises';
import { measurementHandlers } from './measurements';
import { setHandlers } from './sets';
import { templateHandlers } from './templates';
import { workoutHandlers } from './workouts';

export const bodyHandlers = {
  ...measurementHandlers,
  ...exerciseHandlers,
  ...templateHandlers,
  ...workoutHandlers,
  ...setHandlers,
};
