import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/backend/database/tables.ts',
  out: './src/backend/database/migrations',
});
