/** Writes the server's OpenAPI document and the app's typed client. */
const { execFileSync } = require('node:child_process');
const { writeFileSync } = require('node:fs');
const { generateEndpoints } = require('@rtk-query/codegen-openapi');

const SCHEMA_FILE = './server/openapi.json';

// Mutations are neither cached nor deduplicated, which is what the sync engine needs.
const SYNC_OPERATIONS = [
  'getCatalog',
  'getSyncState',
  'listListItems',
  'listPantryItems',
];

const schema = execFileSync(
  'poetry',
  ['-C', 'server', 'run', 'ripely', 'export-openapi'],
  { stdio: ['ignore', 'pipe', 'inherit'] },
);
writeFileSync(SCHEMA_FILE, schema);

generateEndpoints({
  schemaFile: SCHEMA_FILE,
  apiFile: './services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './services/api/generated.ts',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  encodePathParams: true,
  useUnknown: true,
  endpointOverrides: [{ pattern: SYNC_OPERATIONS, type: 'mutation' }],
});
