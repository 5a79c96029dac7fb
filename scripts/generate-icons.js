// Renders the app icons and launch images of both platforms from
// assets/logo.svg. CHROMIUM_PATH selects a browser other than Playwright's.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const IOS_DIRECTORY = 'ios/Atino/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';

const IOS_ICON_SIZES = [20, 29, 40, 60];
const IOS_SCALES = [2, 3];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Equals the image size in LaunchScreen.storyboard. */
const LAUNCH_LOGO_SIZE = 120;

// The logo is a background <rect>, a speech bubble <path> and two <circle>s.
// Each variant is the CSS that derives it; `size` is in points or dp.
const SQUARE_CSS = 'rect { rx: 0; }';
const FOREGROUND_CSS = 'rect { display: none; }';
const MONOCHROME_CSS = `
  ${FOREGROUND_CSS}
  path, circle { fill: white; }
  circle:first-of-type { fill: black; }
  svg { filter: url(#luminance-to-alpha); }`;

const ANDROID_VARIANTS = [
  { name: 'ic_launcher', size: 48, logoSize: 44 },
  {
    name: 'ic_launcher_round',
    size: 48,
    logoSize: 44,
    css: 'rect { rx: 50%; }',
  },
  // Launchers show the central 72 dp of an adaptive icon's layers.
  {
    name: 'ic_launcher_foreground',
    size: 108,
    logoSize: 72,
    css: FOREGROUND_CSS,
  },
  {
    name: 'ic_launcher_monochrome',
    size: 108,
    logoSize: 72,
    css: MONOCHROME_CSS,
  },
  // The splash screen clips its 288 dp icon to a circle of 192 dp.
  {
    type: 'drawable',
    name: 'splash_logo',
    size: 288,
    logoSize: LAUNCH_LOGO_SIZE,
  },
];

function listIosImages() {
  // App Store Connect rejects icons with an alpha channel.
  const icon = { css: SQUARE_CSS, isOpaque: true };
  const iconDirectory = `${IOS_DIRECTORY}/AppIcon.appiconset`;
  return [
    { ...icon, file: `${iconDirectory}/icon-1024.png`, size: 1024, scale: 1 },
    ...IOS_SCALES.flatMap(scale => [
      ...IOS_ICON_SIZES.map(size => ({
        ...icon,
        file: `${iconDirectory}/icon-${size}@${scale}x.png`,
        size,
        scale,
      })),
      {
        file: `${IOS_DIRECTORY}/LaunchLogo.imageset/logo@${scale}x.png`,
        size: LAUNCH_LOGO_SIZE,
        scale,
      },
    ]),
  ];
}

function listAndroidImages() {
  return Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    ANDROID_VARIANTS.map(({ type = 'mipmap', name, ...variant }) => ({
      ...variant,
      file: `${ANDROID_DIRECTORY}/${type}-${density}/${name}.png`,
      scale,
    })),
  );
}

async function renderImage(page, logoSvg, image) {
  const {
    file,
    size,
    scale,
    logoSize = size,
    css = '',
    isOpaque = false,
  } = image;
  await page.setViewportSize({ width: size * scale, height: size * scale });
  await page.setContent(`
    <!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; }
      body > svg { width: ${logoSize * scale}px; }
      ${css}
    </style>
    ${logoSvg}
    <div style="position: absolute">
      <svg width="0" height="0">
        <filter id="luminance-to-alpha" color-interpolation-filters="sRGB">
          <feColorMatrix type="luminanceToAlpha" />
          <feComposite in2="SourceAlpha" operator="in" />
        </filter>
      </svg>
    </div>`);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, file),
    omitBackground: !isOpaque,
  });
}

async function main() {
  const logoSvg = fs.readFileSync(
    path.join(ROOT_DIRECTORY, 'assets/logo.svg'),
    'utf8',
  );
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH,
  });
  try {
    const page = await browser.newPage();
    for (const image of [...listIosImages(), ...listAndroidImages()]) {
      await renderImage(page, logoSvg, image);
    }
  } finally {
    await browser.close();
  }
}

main();
