import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'mobile/src/api', entryFile: false },
  logs: { file: false },
  parser: { filters: { orphans: false } },
  plugins: [
    '@hey-api/typescript',
    {
      name: 'valibot',
      requests: false,
      responses: false,
      '~resolvers': {
        // The default resolver turns a map of $ref values into v.object({}), which drops every entry.
        object(context) {
          const { $, pipes, plugin, schema, symbols, walk, walkerCtx } = context;
          if (!schema.additionalProperties || !schema.additionalProperties.$ref) {
            return undefined;
          }
          const keySchema = $(symbols.v).attr('string').call();
          const valueSchema = pipes.toNode(
            walk(schema.additionalProperties, walkerCtx).pipes,
            plugin,
          );
          return $(symbols.v).attr('record').call(keySchema, valueSchema);
        },
      },
    },
  ],
});
