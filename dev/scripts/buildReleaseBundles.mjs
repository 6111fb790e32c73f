// Compiles both release bundles to Hermes bytecode and checks what they contain.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 4_800_000;
const DEV_ONLY_SOURCE = /^\/?(dev|e2e)\/|\.test\.tsx?$|node_modules\/react-(dom|native-web)\//;

if (!process.env.EXPO_PUBLIC_API_URL) {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.fanfare.invalid';
  console.log('EXPO_PUBLIC_API_URL is not set, so these bundles reach no server.');
}

const exportArguments = 'export --clear --source-maps --platform android --platform ios'.split(' ');
execFileSync(process.execPath, ['dev/scripts/runExpo.mjs', ...exportArguments], {
  stdio: 'inherit',
});

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { size } = statSync(`dist/${bundle}`);
  const { sources } = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8'));
  const devOnlySources = sources.filter(source => DEV_ONLY_SOURCE.test(source));

  if (!bundle.endsWith('.hbc')) {
    throw new Error(`${bundle} is not Hermes bytecode`);
  }
  if (devOnlySources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devOnlySources.join(', ')}`);
  }
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  console.log(`${platform}: ${size} bytes of Hermes bytecode from ${sources.length} modules`);
}
