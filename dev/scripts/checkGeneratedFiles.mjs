// Fails when regenerating the OpenAPI file or the API client changes either of them.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const CLIENT_DIRECTORY = 'src/data/api/generated';

function readGeneratedFiles() {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true })
    .filter(name => name.endsWith('.ts'))
    .map(name => `${CLIENT_DIRECTORY}/${name}`);
  return ['server/openapi.json', ...clientPaths.sort()]
    .map(path => readFileSync(path, 'utf8'))
    .join();
}

const previousContent = readGeneratedFiles();
execSync('npm run generate:api');
if (readGeneratedFiles() !== previousContent) {
  console.error(
    'The OpenAPI file or the API client was out of date. Commit the regenerated files.',
  );
  process.exit(1);
}
