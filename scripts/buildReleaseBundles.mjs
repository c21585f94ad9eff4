// Usage: npm run bundle
// Builds each platform's release bundle into dist/<platform>/, checks it, and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 4_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command, args) {
  execFileSync(command, args, { stdio: 'inherit' });
}

function formatMegabytes(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function buildJavaScript(platform, bundlePath) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function assertNoDevelopmentModules(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => path.relative('.', source));
  if (!modulePaths.includes('index.js')) {
    throw new Error(`The sources of ${bundlePath}.map do not include index.js`);
  }
  const developmentPaths = modulePaths.filter(modulePath =>
    DEVELOPMENT_DIRECTORIES.includes(modulePath.split(path.sep)[0]),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `${bundlePath} contains development modules: ${developmentPaths.join(', ')}`,
    );
  }
}

function assertSizeBelowLimit(bundlePath) {
  const { size } = statSync(bundlePath);
  if (size >= MAX_BUNDLE_BYTES) {
    throw new Error(
      `${bundlePath} has ${size} bytes; it must stay below ${MAX_BUNDLE_BYTES}`,
    );
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const compilerPath = path.join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  // -w hides the warnings about globals that React Native defines at run time.
  runCommand(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildJavaScript(platform, bundlePath);
  assertNoDevelopmentModules(bundlePath);
  assertSizeBelowLimit(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${platform}: JavaScript ${formatMegabytes(bundlePath)}, bytecode ${formatMegabytes(bytecodePath)}`,
  );
}
