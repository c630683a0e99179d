// Builds the release bundle of each platform into dist/ and compiles it to Hermes bytecode.
// Arguments, such as `--max-workers 2`, are passed to `react-native bundle`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const MAX_BYTECODE_MEGABYTES = 6.5;
// An allowlist, so dev/, e2e/ and __tests__/ are all excluded.
const RELEASE_SOURCES = ['index.js', 'app.json', 'src', 'node_modules'];
// The flags of both native release builds: Gradle's defaults, and ios/.xcode.env.
const RELEASE_FLAGS = ['-O', '-output-source-map'];
const HERMESC_BY_OS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// The compiler must be the version that react-native depends on.
const require = createRequire(import.meta.resolve('react-native/package.json'));
const hermescPath = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_BY_OS[process.platform],
);

function checkSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // Metro lists its generated prelude under a name that is not a path.
  const sourcePaths = sources
    .filter(source => source !== '__prelude__')
    .map(source => path.relative('.', source));
  assert(
    sourcePaths.includes('index.js'),
    `${sourceMapPath} does not list index.js`,
  );
  const unexpectedPaths = sourcePaths.filter(
    sourcePath => !RELEASE_SOURCES.includes(sourcePath.split(path.sep)[0]),
  );
  assert.deepEqual(
    unexpectedPaths,
    [],
    `${sourceMapPath} lists non-release sources: ${unexpectedPaths.join(', ')}`,
  );
  console.log(`${sourceMapPath}: ${sourcePaths.length} release sources only`);
}

function checkSize(bytecodePath) {
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(2)} MB of bytecode`);
  assert(
    megabytes <= MAX_BYTECODE_MEGABYTES,
    `${bytecodePath} exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
  );
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join('dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    'react-native',
    [
      'bundle',
      ...['--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--assets-dest', outputDirectory],
      ...['--sourcemap-output', sourceMapPath],
      ...process.argv.slice(2),
    ],
    { stdio: 'inherit' },
  );
  checkSources(sourceMapPath);
  execFileSync(
    hermescPath,
    ['-emit-binary', '-w', ...RELEASE_FLAGS, '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  checkSize(bytecodePath);
}
