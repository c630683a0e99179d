// Checks autolinking and runs codegen for both platforms. Neither needs an SDK.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APPLICATION_ID = 'com.zebulab.app';

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function runReactNative(...commandArguments) {
  const { error, status, stdout, stderr } = spawnSync(
    'react-native',
    commandArguments,
    { encoding: 'utf8' },
  );
  assert.ifError(error);
  assert(
    status === 0,
    `react-native ${commandArguments.join(' ')} exited with status ${status}:\n${stdout}${stderr}`,
  );
  return { stdout, stderr };
}

function listNativeLibraries() {
  return Object.keys(readManifest('.').dependencies)
    .map(name => path.join('node_modules', name))
    .filter(directory => existsSync(path.join(directory, 'android')))
    .map(readManifest)
    .filter(({ name }) => name !== 'react-native');
}

function checkAutolinking(config, platform, libraries) {
  const unlinkedNames = libraries
    .map(({ name }) => name)
    .filter(name => !config.dependencies[name]?.platforms[platform]);
  assert.deepEqual(
    unlinkedNames,
    [],
    `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
  );
}

function checkCodegen(platform, specNames) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'zebulab-codegen-'));
  try {
    const { stderr } = runReactNative(
      'codegen',
      '--platform',
      platform,
      '--outputPath',
      outputDirectory,
    );
    // For a library without spec files, codegen only warns, and writes empty output.
    assert(
      !stderr.includes('No modules to process'),
      `Codegen on ${platform} found no spec file in the codegenConfig.jsSrcsDir of a library`,
    );
    const outputPaths = readdirSync(outputDirectory, { recursive: true });
    const missingNames = specNames.filter(
      name => !outputPaths.some(outputPath => outputPath.includes(name)),
    );
    assert.deepEqual(
      missingNames,
      [],
      `No codegen output on ${platform} for: ${missingNames.join(', ')}`,
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

const libraries = listNativeLibraries();
const specNames = libraries.flatMap(
  library => library.codegenConfig?.name ?? [],
);
const config = JSON.parse(runReactNative('config').stdout);
assert.equal(config.project.android.applicationId, APPLICATION_ID);

for (const platform of ['android', 'ios']) {
  checkAutolinking(config, platform, libraries);
  checkCodegen(platform, specNames);
  console.log(
    `${platform}: ${libraries.length} libraries autolinked, ${specNames.length} specs generated`,
  );
}
