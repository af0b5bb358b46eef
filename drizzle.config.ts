import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './src/database/tables',
  out: './src/database/migrations',
  breakpoints: false,
});
