// The steps of a release build that need no Android SDK and no Xcode.
const assert = require('node:assert/strict');
const { execFile } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');
const { serveDebugBuild } = require('./debugBuild');

const APP = path.join(__dirname, '../../frontend/mobile');
const MODULES = path.join(__dirname, '../../node_modules');
const PLATFORMS = ['android', 'ios'];
const HERMESC = path.join(
  MODULES,
  'hermes-compiler/hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
    os.platform()
  ],
  'hermesc',
);

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'ev-native-'));

async function run(program, args, env) {
  const options = { cwd: APP, env, maxBuffer: Infinity };
  return (await promisify(execFile)(program, args, options)).stdout;
}

const flags = options =>
  Object.entries(options).map(([name, value]) => `--${name}=${value}`);

const reactNative = (command, options) =>
  run(process.execPath, [
    path.join(MODULES, 'react-native/cli.js'),
    command,
    ...flags(options),
  ]);

const megabytes = file => `${(fs.statSync(file).size / 1e6).toFixed(1)} MB`;

async function compile(platform) {
  const bundle = path.join(scratch, `${platform}.js`);
  const bytecode = path.join(scratch, `${platform}.hbc`);
  const assets = path.join(scratch, `${platform}-assets`);
  await reactNative('bundle', {
    platform,
    dev: false,
    // As in a real build, where Hermes does the shrinking.
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'assets-dest': assets,
    'max-workers': Math.ceil(os.availableParallelism() / PLATFORMS.length),
  });
  assert.ok(
    !fs.readFileSync(bundle, 'utf8').includes('127.0.0.1:4310'),
    'A release bundle must not know the local stand-in.',
  );
  assert.deepEqual(
    fs
      .readdirSync(assets, { recursive: true })
      .filter(file => /materialdesignicons\.ttf$/i.test(file)),
    [],
    'The native projects already ship the icon font.',
  );
  await run(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  return `${megabytes(bundle)} of JavaScript, ${megabytes(bytecode)} of bytecode`;
}

async function autolink(platform) {
  const { project, dependencies } = JSON.parse(
    await reactNative('config', { platform }),
  );
  assert.ok(project[platform], `The ${platform} project was not found.`);
  const linked = Object.values(dependencies).filter(
    ({ platforms }) => platforms[platform],
  );
  assert.notEqual(linked.length, 0, 'No library was linked.');
  return `${linked.length} libraries`;
}

async function codegen(platform) {
  const outputPath = path.join(scratch, `${platform}-codegen`);
  // The `react-native codegen` command would also write into node_modules.
  await run(
    process.execPath,
    [
      path.join(MODULES, 'react-native/scripts/generate-codegen-artifacts.js'),
      ...flags({
        path: APP,
        targetPlatform: platform,
        outputPath,
        forceOutputPath: true,
      }),
    ],
    { ...process.env, TMPDIR: scratch },
  );
  const files = fs
    .readdirSync(outputPath, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile());
  return `${files.length} files`;
}

async function report(step, platform) {
  try {
    console.log(`${platform} ${step.name}: ${await step(platform)}`);
  } catch ({ stderr, stdout, message }) {
    console.error(
      `${platform} ${step.name} failed:\n${stderr || stdout || message}`,
    );
    process.exitCode = 1;
  }
}

Promise.all([
  report(serveDebugBuild, 'android'),
  ...PLATFORMS.flatMap(platform =>
    [compile, autolink, codegen].map(step => report(step, platform)),
  ),
]).then(() => fs.rmSync(scratch, { recursive: true }));
