export { HabitDetailScreen } from './detail/HabitDetailScreen';
export { HabitEditorScreen } from './editor/HabitEditorScreen';
export { HabitsScreen } from './HabitsScreen';
