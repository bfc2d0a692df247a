// Builds the release bundle of each platform, checks its contents and compiles it to Hermes bytecode.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, relative, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

const PLATFORMS = ['android', 'ios'];

const FORBIDDEN_SOURCE_PATTERNS = [
  // Demo mode ships dev/FakeTransport.
  /^dev\/(?!FakeTransport\/)/,
  /^(e2e|benchmarks)\//,
  /node_modules\/(react-dom|react-native-web|vite[^/]*|@playwright|playwright[^/]*)\//,
];

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = fileURLToPath(new URL('..', import.meta.url));

function findPackageDirectory(packageName) {
  return dirname(createRequire(import.meta.url).resolve(`${packageName}/package.json`));
}

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function runCommand(executablePath, args) {
  const result = spawnSync(executablePath, args, { cwd: projectDirectory, stdio: 'inherit' });
  if (result.status !== 0) {
    const cause = result.error?.message ?? result.signal ?? `exit status ${result.status}`;
    exitWithError(`${executablePath} ${args.join(' ')} failed: ${cause}`);
  }
}

function buildBundle(platform, bundlePath, sourceMapPath) {
  runCommand(process.execPath, [
    join(findPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // The native builds do not minify for Hermes either.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${dirname(bundlePath)}`,
  ]);
}

function assertNoForbiddenSources(sourceMapPath) {
  const forbiddenPaths = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.map(sourcePath => relative(projectDirectory, sourcePath).replaceAll(sep, '/'))
    .filter(sourcePath => FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(sourcePath)));
  if (forbiddenPaths.length > 0) {
    exitWithError(
      `${sourceMapPath} lists modules that must not ship:\n${forbiddenPaths.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescDirectory = join(findPackageDirectory('hermes-compiler'), 'hermesc');
  runCommand(join(hermescDirectory, HERMESC_PATHS[process.platform]), [
    '-emit-binary',
    '-O',
    // Suppresses warnings about globals that React Native defines at run time.
    '-w',
    // Moves debug information out of the bytecode, as the Android build does.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function formatFileSize(path) {
  return `${(statSync(path).size / 1e6).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const outputDirectory = join(projectDirectory, 'build', 'bundle', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = join(outputDirectory, 'index.bundle.map');
  const bytecodePath = join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath, sourceMapPath);
  assertNoForbiddenSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of bytecode`,
  );
}
