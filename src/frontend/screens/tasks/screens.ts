export { BoardScreen } from './board/BoardScreen';
export { TaskCardScreen } from './card/TaskCardScreen';
