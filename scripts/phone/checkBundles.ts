// Builds each platform's JavaScript as Gradle and Xcode would: `npm run check:phone`.
import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { formatMegabytes, releaseProblems, type ReleaseBundle } from './releaseRules';

const PLATFORMS = ['ios', 'android'];
const OUTPUT = 'build/phone';
const SETTINGS = 'app-settings.json';
const HERMESC_FOLDER = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDER}/hermesc`;

function run(command: string, args: string[]): void {
  execFileSync(command, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function bundle(options: Record<string, string>): void {
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  run('npx', ['react-native', 'bundle', '--minify=false', '--max-workers=2', ...flags]);
}

function buildRelease(platform: string): ReleaseBundle {
  const file = `${OUTPUT}/${platform}`;
  bundle({
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': `${file}.js`,
    'sourcemap-output': `${file}.map`,
  });
  // With a source map, as in a real build, the debug tables stay out of the bytecode.
  run(HERMESC, [
    '-O',
    '-w',
    '-output-source-map',
    '-emit-binary',
    `-out=${file}.hbc`,
    `${file}.js`,
  ]);

  const map: { sources: string[] } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  return {
    sources: map.sources.map(path => relative('.', path)),
    bytecodeBytes: statSync(`${file}.hbc`).size,
  };
}

/** index.js imports the untracked settings, so a fresh clone borrows the example for this run. */
function borrowExampleSettings(): void {
  copyFileSync('app-settings.example.json', SETTINGS);
  process.on('exit', () => rmSync(SETTINGS));
  // A signal skips the exit listeners unless it has one of its own.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));
}

if (!existsSync(SETTINGS)) borrowExampleSettings();
mkdirSync(OUTPUT, { recursive: true });

for (const platform of PLATFORMS) {
  const release = buildRelease(platform);
  console.log(`${platform} release: ${formatMegabytes(release.bytecodeBytes)} of bytecode`);
  for (const problem of releaseProblems(release)) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}

// One platform is enough: nothing in dev/phone differs between them.
bundle({
  platform: 'android',
  dev: 'true',
  'entry-file': 'dev/phone/index.ts',
  'bundle-output': `${OUTPUT}/debug.js`,
});
console.log('The debug entry bundles.');
