export { BodyScreen } from './BodyScreen';
export { ExerciseEditorScreen } from './exercises/ExerciseEditorScreen';
export { ExerciseScreen } from './exercises/ExerciseScreen';
export { LiveWorkoutScreen } from './live/LiveWorkoutScreen';
export { CompareScreen } from './measurements/CompareScreen';
export { EntryEditorScreen } from './measurements/EntryEditorScreen';
export { BuilderScreen } from './workouts/BuilderScreen';
export { SummaryScreen } from './workouts/SummaryScreen';
