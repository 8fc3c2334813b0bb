// Writes the icon and the launch screen's mark for both phones, from one drawing.
import { writeFileSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { findChromium } from '../dev/server/chromium';

const ANDROID = 'android/app/src/main/res/drawable';
const IOS = 'ios/FreelancerTracker/Images.xcassets';
const GREEN = '#0B6B5B';

/** A stopwatch with rising bars for hands, stroked on the 108-unit square of Android's adaptive icons. */
const mark = 'M47,28.5H61 M54,36a21,21 0 1,1 0,42a21,21 0 1,1 0,-42 M45,66V61 M54,66V55 M63,66V49';
const MARK_STROKE = 5;
const square = 'M0,0H108V108H0Z';
const disc = 'M54,18a36,36 0 1,1 0,72a36,36 0 1,1 0,-72';

interface Picture {
  size: number;
  /** Cut from each side of the square. */
  crop: number;
  ground?: string;
  plain?: boolean;
}

function vectorDrawable({ size, crop, ground, plain }: Picture): string {
  const stroke = `android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="${MARK_STROKE}"`;
  return [
    '<!-- Written by scripts/makeArtwork.ts. -->',
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `  android:width="${size}dp" android:height="${size}dp"`,
    `  android:viewportWidth="${108 - 2 * crop}" android:viewportHeight="${108 - 2 * crop}">`,
    `  <group android:translateX="${-crop}" android:translateY="${-crop}">`,
    ...(ground ? [`    <path android:fillColor="${GREEN}" android:pathData="${ground}" />`] : []),
    ...(plain ? [] : [`    <path ${stroke}\n      android:pathData="${mark}" />`]),
    '  </group>',
    '</vector>\n',
  ].join('\n');
}

function svg({ size, crop, ground }: Picture): string {
  const side = 108 - 2 * crop;
  return `<svg width="${size}" height="${size}" viewBox="${crop} ${crop} ${side} ${side}">
    <path fill="${GREEN}" d="${ground}"/>
    <path fill="none" stroke="#FFFFFF" stroke-linecap="round" stroke-width="${MARK_STROKE}" d="${mark}"/>
  </svg>`;
}

const drawables: Record<string, Picture> = {
  icon_background: { size: 108, crop: 0, ground: square, plain: true },
  icon_foreground: { size: 108, crop: 0 },
  ic_timer: { size: 24, crop: 24 },
  launch_mark: { size: 112, crop: 18, ground: disc },
};

const bitmaps: Record<string, Picture> = {
  'AppIcon.appiconset/icon.png': { size: 1024, crop: 14, ground: square },
  'LaunchMark.imageset/mark@2x.png': { size: 224, crop: 18, ground: disc },
  'LaunchMark.imageset/mark@3x.png': { size: 336, crop: 18, ground: disc },
};

async function makeArtwork(): Promise<void> {
  for (const [name, picture] of Object.entries(drawables)) {
    writeFileSync(`${ANDROID}/${name}.xml`, vectorDrawable(picture));
  }
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [name, picture] of Object.entries(bitmaps)) {
    await page.setContent(svg(picture));
    // The App Store refuses an icon with an alpha channel.
    await page.locator('svg').screenshot({ path: `${IOS}/${name}`, omitBackground: picture.ground === disc });
  }
  await browser.close();
}

void makeArtwork();
