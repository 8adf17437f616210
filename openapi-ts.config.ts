import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: {
    path: process.env.API_OUTPUT_DIRECTORY ?? 'mobile/src/api',
    entryFile: false,
  },
  logs: { file: false, level: 'silent' },
  plugins: ['@hey-api/typescript', { name: 'valibot', requests: false, responses: false }],
});
