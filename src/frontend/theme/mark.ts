/** The Hardwon mark on a 100 by 100 grid: an H whose bar is a chevron of rank. */
export const MARK_PATH = 'M10 22 30 8V47L50 32 70 47V8L90 22V92H70V70L50 55 30 70V92H10Z';
