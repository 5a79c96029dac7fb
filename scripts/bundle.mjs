// Builds the release bundles into build/, compiles them to bytecode and checks their content.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 3_200_000;
const DEVELOPMENT_MARKERS =
  /\/dev\/(store|model-outcome)|fake-apple|atino-prueba|createFakeBilling/;
const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

mkdirSync('build', { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = `build/${platform}.js`;
  const bytecodePath = `build/${platform}.hbc`;
  const bundleOptions = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    'index.js',
  ];
  execFileSync(
    'npx',
    ['react-native', 'bundle', ...bundleOptions, '--bundle-output', bundlePath],
    { stdio: 'inherit' },
  );
  execFileSync(
    HERMESC,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const marker = readFileSync(bundlePath, 'utf8').match(DEVELOPMENT_MARKERS);
  if (marker) {
    throw new Error(`${bundlePath} contains development code: ${marker[0]}`);
  }
  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${size} bytes`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}
