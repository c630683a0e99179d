// Builds the release bundle of each platform into dist/ and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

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

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join('dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    'react-native',
    [
      'bundle',
      ...['--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--assets-dest', outputDirectory],
    ],
    { stdio: 'inherit' },
  );
  execFileSync(
    hermescPath,
    ['-emit-binary', '-w', ...RELEASE_FLAGS, '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${bytecodePath}: ${megabytes} MB of bytecode`);
}
