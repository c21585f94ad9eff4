// Usage: node scripts/generateIcons.mjs
// Redraws every app, launch and notification icon from icons/artwork.mjs.
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { chromium } from 'playwright-core';
import {
  COLOR_SCHEMES,
  createGradientDrawable,
  createSvg,
  createVectorDrawable,
} from './icons/artwork.mjs';

const IOS_ASSETS = 'ios/Hoursay/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const LAUNCH_ICON_POINTS = 96;
const ROUNDED_CORNER = 0.225;

const { light, dark, monochrome } = COLOR_SCHEMES;
const roundedSvg = createSvg(light, ROUNDED_CORNER);

const IMAGES = [
  { path: 'src/assets/icon.png', size: 256, svg: roundedSvg },
  // iOS applies its own mask, and the App Store rejects an alpha channel.
  ...Object.entries({ light, dark, tinted: monochrome }).map(
    ([name, colors]) => ({
      path: `${IOS_ASSETS}/AppIcon.appiconset/${name}.png`,
      size: 1024,
      svg: createSvg(colors, 0),
      isOpaque: true,
    }),
  ),
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchIcon.imageset/icon@${scale}x.png`,
    size: LAUNCH_ICON_POINTS * scale,
    svg: roundedSvg,
  })),
  {
    path: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_icon.png`,
    size: LAUNCH_ICON_POINTS * ANDROID_DENSITIES.xxxhdpi,
    svg: roundedSvg,
  },
  // Android 7 has no adaptive icons.
  ...Object.entries(ANDROID_DENSITIES).map(([density, scale]) => ({
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    size: 48 * scale,
    svg: createSvg(light, 0.5),
  })),
];

// A launcher shows the central 72 dp of an adaptive icon's 108 dp.
const ADAPTIVE_LAYOUT = { sizeDp: 108, scale: 0.64 };
const DRAWABLES = {
  ic_launcher_background: createGradientDrawable(light),
  ic_launcher_foreground: createVectorDrawable(light, ADAPTIVE_LAYOUT),
  ic_launcher_monochrome: createVectorDrawable(monochrome, ADAPTIVE_LAYOUT),
  ic_notification: createVectorDrawable(monochrome, {
    sizeDp: 24,
    scale: 1.35,
  }),
};

for (const [name, xml] of Object.entries(DRAWABLES)) {
  await writeFile(`${ANDROID_RESOURCES}/drawable/${name}.xml`, xml);
}

const browser = await chromium.launch({
  executablePath: execFileSync('which', ['chromium'], {
    encoding: 'utf8',
  }).trim(),
});
try {
  const page = await browser.newPage();
  for (const { path, size, svg, isOpaque } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({ path, omitBackground: !isOpaque });
  }
} finally {
  await browser.close();
}
