import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.yaml',
  output: 'src/api/generated',
  logs: { file: false },
  parser: { filters: { tags: { exclude: ['transport'] }, orphans: true } },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/typescript', comments: false },
    '@hey-api/sdk',
    { name: '@tanstack/react-query', mutationOptions: false, infiniteQueryOptions: false },
    {
      name: 'valibot',
      requests: false,
      responses: false,
      '~resolvers': {
        // OpenAPI counts lengths in code points; the default actions count UTF-16 units.
        string({ $, nodes, schema: { minLength, maxLength }, symbols }) {
          nodes.length = () => undefined;
          nodes.minLength = () =>
            minLength === undefined
              ? undefined
              : $(symbols.v).attr('minCodePoints').call($.literal(minLength));
          nodes.maxLength = () =>
            maxLength === undefined
              ? undefined
              : $(symbols.v).attr('maxCodePoints').call($.literal(maxLength));
          return undefined;
        },
      },
    },
  ],
});
