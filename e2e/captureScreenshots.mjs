// Usage: npm run screenshots -- [--only REGEX] [--variants light,dark,...] [--workers N]
import { parseArgs } from 'node:util';
import { importDirectory } from './importDirectory.mjs';
import { PHONE, startPreview } from './preview.mjs';
import { startBundleServer } from './servers.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_SETTLE_MS = 700;

const VARIANTS = {
  light: { device: PHONE },
  dark: { device: PHONE, colorScheme: 'dark' },
  narrow: { device: { width: 320, height: 568, insets: { top: 20 } } },
  'large-text': { device: PHONE, fontScale: 2 },
  tablet: {
    device: { width: 1024, height: 768, insets: { top: 24, bottom: 20 } },
  },
};

const { values } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    workers: { type: 'string', default: '2' },
    variants: { type: 'string', default: Object.keys(VARIANTS).join(',') },
  },
});

// A scene is `{ name, run(page), ...options of openApp }`; run brings the app to the state to capture.
const scenes = (await importDirectory('scenes'))
  .flatMap(([feature, module]) =>
    module.scenes.map(scene => ({
      ...scene,
      name: `${feature}-${scene.name}`,
    })),
  )
  .filter(scene => new RegExp(values.only).test(scene.name));

const preview = await startPreview(await startBundleServer());

async function captureScene({ name, run, ...options }, variant) {
  const { page, problems } = await preview.openApp({
    ...VARIANTS[variant],
    ...options,
  });
  try {
    await run?.(page);
  } catch (error) {
    problems.push(error.message);
  }
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  const path = `${OUTPUT_DIRECTORY}/${variant}/${name}.png`;
  await page.screenshot({ path });
  await page.context().close();
  console.log([path, ...problems].join('\n  '));
  if (problems.length > 0) {
    process.exitCode = 1;
  }
}

const jobs = values.variants
  .split(',')
  .flatMap(variant => scenes.map(scene => [scene, variant]));

async function runJobs() {
  while (jobs.length > 0) {
    await captureScene(...jobs.shift());
  }
}

try {
  await Promise.all(Array.from({ length: Number(values.workers) }, runJobs));
} finally {
  await preview.stop();
}
