// These bring in Zod and fflate, so screens reach them with `import()`.
export { inspectBackup } from './inspectBackup';
export { restoreBackup } from './restoreBackup';
export { shareBackup } from './shareBackup';
