import type { Habit } from '../../domain/habits/habit';
import type { State } from '../state';

export const habitById = ({ habits }: State, id: string | undefined): Habit | undefined =>
  habits.find((habit) => habit.id === id);
