/** Checks everything about the phone builds that needs neither Xcode nor the Android SDK. */
const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'native');
const REACT_NATIVE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules',
  'react-native',
);
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE =
  /^(dev|e2e|test-utils|node_modules\/(react-dom|react-native-web))\//;
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the program's standard output. On failure, prints it and exits. */
function runProgram(program, args) {
  const { error, status, stdout } = spawnSync(program, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    console.error(error ?? stdout);
    console.error(`Command failed: ${program} ${args.join(' ')}`);
    process.exit(1);
  }
  return stdout;
}

function runReactNativeScript(script, args) {
  return runProgram(process.execPath, [
    path.join(REACT_NATIVE_DIRECTORY, script),
    ...args,
  ]);
}

/** Returns the bundle's path and the project-relative paths of its modules. */
function buildBundle(name, platform, entryFile) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${name}.js`);
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, name)}`,
  ]);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  return { bundlePath, modulePaths };
}

/** Compiles with the flags of a release build and returns the bytecode size in bytes. */
function compileBytecode(bundlePath) {
  const compiler = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMES_COMPILERS[process.platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram(compiler, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}

function checkReleaseBundle(platform, nativeLibraries) {
  const { bundlePath, modulePaths } = buildBundle(
    platform,
    platform,
    'index.js',
  );
  assert.deepEqual(
    modulePaths.filter(modulePath => DEVELOPMENT_SOURCE.test(modulePath)),
    [],
    `The ${platform} release bundle contains development modules.`,
  );
  const megabytes = (compileBytecode(bundlePath) / 1e6).toFixed(2);
  const linkedCount = nativeLibraries.filter(
    library => library.platforms[platform],
  ).length;
  console.log(
    `${platform}: ${modulePaths.length} modules, ${megabytes} MB of Hermes bytecode, ${linkedCount} autolinked libraries`,
  );
}

/** Also proves that DEVELOPMENT_SOURCE matches the paths that Metro reports. */
function checkDebugBundle() {
  const { modulePaths } = buildBundle('debug', 'android', 'dev/phone/index.js');
  assert(
    modulePaths.some(modulePath => DEVELOPMENT_SOURCE.test(modulePath)),
    'DEVELOPMENT_SOURCE matches no module of the debug bundle.',
  );
  console.log('debug entry point: bundled');
}

function runCodegen() {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log('codegen: generated');
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const { dependencies } = JSON.parse(runReactNativeScript('cli.js', ['config']));
for (const platform of PLATFORMS) {
  checkReleaseBundle(platform, Object.values(dependencies));
}
checkDebugBundle();
runCodegen();
