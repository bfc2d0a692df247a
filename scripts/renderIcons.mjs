// Renders the app icons and launch images of both platforms from App/Assets/Icon/icon.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { runnerImport } from 'vite';

const IOS_ASSETS = 'ios/Coilwatch/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Launchers show the central 72 units of the drawing's 108.
const VISIBLE_VIEW_BOX = '18 18 72 72';
const FULL_VIEW_BOX = '0 0 108 108';
const ROUND_STYLE = 'svg { border-radius: 50% }';

// Sizes are in points. The drawing is `iconSize` wide, centered on a canvas `canvasSize` wide.
const IOS_ICON = { canvasSize: 1024, iconSize: 1024, isOpaque: true };
const IOS_LAUNCH_ICON = { canvasSize: 128, iconSize: 128, style: ROUND_STYLE };
// Android 12 and later expect a splash icon on a canvas of 288.
const ANDROID_LAUNCH_ICON = { ...IOS_LAUNCH_ICON, canvasSize: 288 };
const ANDROID_LEGACY_ICON = { canvasSize: 48, iconSize: 44, style: ROUND_STYLE };
const ANDROID_FOREGROUND = {
  canvasSize: 108,
  iconSize: 108,
  viewBox: FULL_VIEW_BOX,
  style: '#background { display: none }',
};

const IMAGES = [
  { ...IOS_ICON, scale: 1, path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png` },
  ...[2, 3].map(scale => ({
    ...IOS_LAUNCH_ICON,
    scale,
    path: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
  })),
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    [
      [ANDROID_LEGACY_ICON, `mipmap-${density}/ic_launcher.png`],
      [ANDROID_FOREGROUND, `mipmap-${density}/ic_launcher_foreground.png`],
      [ANDROID_LAUNCH_ICON, `drawable-${density}/launch_icon.png`],
    ].map(([layout, path]) => ({ ...layout, scale, path: `${ANDROID_RESOURCES}/${path}` })),
  ),
];

function resolveProjectPath(path) {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

async function renderImage(page, svg, image) {
  const { canvasSize, iconSize, scale, viewBox = VISIBLE_VIEW_BOX, style = '' } = image;
  await page.setViewportSize({ width: canvasSize * scale, height: canvasSize * scale });
  await page.setContent(`<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0 }
      svg { width: ${iconSize * scale}px }
      ${style}
    </style>
    ${svg.replace(FULL_VIEW_BOX, viewBox)}`);
  // The App Store rejects an icon with an alpha channel. An opaque screenshot has none.
  await page.screenshot({ path: resolveProjectPath(image.path), omitBackground: !image.isOpaque });
}

const sourceSvg = readFileSync(resolveProjectPath('App/Assets/Icon/icon.svg'), 'utf8');
// Node 20 cannot import TypeScript by itself.
const { module: harness } = await runnerImport(resolveProjectPath('e2e/harness/findChromium.ts'));
const browser = await chromium.launch({ executablePath: harness.findChromium() });
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await renderImage(page, sourceSvg, image);
    console.log(image.path);
  }
} finally {
  await browser.close();
}
