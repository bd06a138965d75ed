import type { Chapter } from './story';

export const livedProgress: Chapter = (records) => records;
