// Writes the icons and launch colours into android/ and ios/: `npm run draw-icons`.
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {chromium} from '@playwright/test';
import {dark, light} from '../packages/ui/src/theme/palettes';

const RES = 'android/app/src/main/res';
const ASSETS = 'ios/Companion/Images.xcassets';
const BRAND = light.primary.strong;

// A sheet with a folded corner and a check cut out of it, centred on Android's 108-unit canvas.
const GLYPH = [
  'M41,32 H57 V42 A5,5 0 0 0 62,47 H72 V71 A5,5 0 0 1 67,76 H41 A5,5 0 0 1 36,71 V37 A5,5 0 0 1 41,32 Z',
  'M60,32.8 L71.2,44 H62 A2,2 0 0 1 60,42 Z',
  'M43.8,61.2 L49.8,67.2 A2.5,2.5 0 0 0 53.3,67.2 L64.3,56.2 A2.5,2.5 0 0 0 60.7,52.7 L51.5,61.9 L47.3,57.7 A2.5,2.5 0 0 0 43.8,61.2 Z',
].join(' ');

function write(path: string, contents: string | Buffer) {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, contents);
}

const writeXml = (path: string, body: string) =>
  write(
    `${RES}/${path}`,
    `<!-- Drawn by scripts/draw-icons.ts. -->\n${body}\n`,
  );

const writeAsset = (folder: string, contents: object) =>
  write(
    `${ASSETS}/${folder}/Contents.json`,
    `${JSON.stringify({...contents, info: {author: 'xcode', version: 1}}, null, 2)}\n`,
  );

/** Shows the middle `side` units of the canvas. */
function vector(dp: number, side: number, backdrop = '') {
  const shift = (side - 108) / 2;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${shift}" android:translateY="${shift}">${backdrop}
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${GLYPH}" />
    </group>
</vector>`;
}

function drawForAndroid() {
  const disc = `\n        <path android:fillColor="${BRAND}" android:pathData="M18,54 A36,36 0 1 1 90,54 A36,36 0 1 1 18,54 Z" />`;
  writeXml('drawable/ic_launcher_foreground.xml', vector(108, 108));
  writeXml('drawable/ic_notification.xml', vector(24, 50));
  // Android 7 has no adaptive icons.
  writeXml('mipmap-anydpi/ic_launcher.xml', vector(48, 76, disc));
  writeXml(
    'mipmap-anydpi-v26/ic_launcher.xml',
    `<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>`,
  );
  for (const palette of [light, dark]) {
    writeXml(
      `${palette.isDark ? 'values-night' : 'values'}/colors.xml`,
      `<resources>
    <color name="brand">${BRAND}</color>
    <color name="page">${palette.page}</color>
    <color name="primary">${palette.primary.strong}</color>
</resources>`,
    );
  }
}

function iosColor(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  const components = {red, green, blue, alpha: '1.000'};
  return {idiom: 'universal', color: {'color-space': 'srgb', components}};
}

async function drawForIos() {
  const inDark = [{appearance: 'luminosity', value: 'dark'}];
  writeAsset('Page.colorset', {
    colors: [
      iosColor(light.page),
      {...iosColor(dark.page), appearances: inDark},
    ],
  });
  writeAsset('AppIcon.appiconset', {
    images: [
      {
        filename: 'icon.png',
        idiom: 'universal',
        platform: 'ios',
        size: '1024x1024',
      },
    ],
  });

  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH,
  });
  const page = await browser.newPage({viewport: {width: 1024, height: 1024}});
  await page.setContent(
    `<svg viewBox="18 18 72 72" style="position:fixed;inset:0;background:${BRAND}">
      <path fill="white" fill-rule="evenodd" d="${GLYPH}" />
    </svg>`,
  );
  write(`${ASSETS}/AppIcon.appiconset/icon.png`, await page.screenshot());
  await browser.close();
}

drawForAndroid();
void drawForIos();
