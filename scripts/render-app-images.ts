/** Renders the icon, splash and favicon images in `assets/app/` from `mark.svg`. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

const IMAGE_DIRECTORY = 'assets/app';

interface AppImage {
  fileName: string;
  /** The size of `mark.svg` relative to the image. */
  markScale: number;
  /** CSS declarations for the background and the mark's colours. */
  style?: string;
  sizePx?: number;
}

const DARK_BACKGROUND = 'background: radial-gradient(110% 100% at 40% 0%, #1f2b3f, #11151e 58%, #0d0e12);';
const LIGHT_THEME_MARK = '--top-colour: #3d9bf5; --middle-colour: #0a66cc; --bottom-colour: #084ba3;';
const GREYSCALE_MARK = '--top-colour: #fff; --middle-colour: #e0e0e0; --bottom-colour: #a0a0a0;';
const WHITE_MARK = '--top-colour: #fff; --middle-colour: #fff; --bottom-colour: #fff;';

// Android shows the central two thirds of an adaptive icon, and may mask that to a circle.
const ADAPTIVE_MARK_SCALE = 0.6;

const THUMBNAIL_SIZE_PX = 216;

const ALTERNATE_ICONS = [
  { name: 'daylight', background: 'background: linear-gradient(#fff, #e3ecf8);', mark: LIGHT_THEME_MARK },
  { name: 'sunset', background: 'background: linear-gradient(#ffa53d, #f4523f 55%, #c2217a);', mark: WHITE_MARK },
  {
    name: 'aurora',
    background: 'background: linear-gradient(#2c1666, #0c0a24);',
    mark: '--top-colour: #b6ffc9; --middle-colour: #3fe0cf; --bottom-colour: #9a6bff;',
  },
];

const APP_IMAGES: AppImage[] = [
  { fileName: 'icon.png', markScale: 1, style: DARK_BACKGROUND },
  { fileName: 'icon-dark.png', markScale: 1 },
  { fileName: 'icon-tinted.png', markScale: 1, style: `background: #000; ${GREYSCALE_MARK}` },
  { fileName: 'adaptive-background.png', markScale: 0, style: DARK_BACKGROUND, sizePx: 432 },
  { fileName: 'adaptive-foreground.png', markScale: ADAPTIVE_MARK_SCALE, sizePx: 432 },
  { fileName: 'adaptive-monochrome.png', markScale: ADAPTIVE_MARK_SCALE, style: WHITE_MARK, sizePx: 432 },
  { fileName: 'notification-icon.png', markScale: 1.35, style: WHITE_MARK, sizePx: 96 },
  { fileName: 'splash-dark.png', markScale: 1 },
  { fileName: 'splash-light.png', markScale: 1, style: LIGHT_THEME_MARK },
  { fileName: 'favicon.png', markScale: 1.1, style: `${DARK_BACKGROUND} border-radius: 22%;`, sizePx: 96 },
  { fileName: 'thumbnail.png', markScale: 1, style: DARK_BACKGROUND, sizePx: THUMBNAIL_SIZE_PX },
  ...ALTERNATE_ICONS.flatMap(({ name, background, mark }) => [
    { fileName: `${name}/icon.png`, markScale: 1, style: `${background} ${mark}` },
    { fileName: `${name}/thumbnail.png`, markScale: 1, style: `${background} ${mark}`, sizePx: THUMBNAIL_SIZE_PX },
    { fileName: `${name}/adaptive-background.png`, markScale: 0, style: background, sizePx: 432 },
    { fileName: `${name}/adaptive-foreground.png`, markScale: ADAPTIVE_MARK_SCALE, style: mark, sizePx: 432 },
  ]),
];

async function renderAppImages(): Promise<void> {
  const markSvg = await readFile(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();

  for (const { fileName, markScale, style = '', sizePx = 1024 } of APP_IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; ${style} }
        svg { scale: ${markScale}; }
      </style>
      <div>${markSvg}</div>`);
    await page.screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderAppImages();
