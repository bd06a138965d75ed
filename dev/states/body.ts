import type { Chapter } from './story';

export const livedBody: Chapter = (records) => records;
