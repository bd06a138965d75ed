import type { Chapter } from './story';

export const livedFinance: Chapter = (records) => records;

export const dueContribution: Chapter = (records) => records;
