import { chromium } from '@playwright/test';

import { PALETTES } from '../components/theme/palettes';
import { getLaunchOptions } from './chromium';

const { hero, onHero, action } = PALETTES.light;
const WATER_COLOR = PALETTES.dark.primary;

const DROP_PATH = 'M512 150C590 290 772 440 772 614a260 260 0 0 1-520 0C252 440 434 290 512 150z';
const TILE_COUNT = 5;
const TILE_PITCH = 108;
const TILE_SIZE = 94;

interface IconSpec {
  fileName: string;
  size: number;
  scale: number;
  background?: string;
  isMonochrome?: boolean;
}

/** Android masks an adaptive icon to its central 61%. */
const ICONS: IconSpec[] = [
  { fileName: 'icon.png', size: 1_024, scale: 1, background: hero },
  { fileName: 'adaptive-icon.png', size: 1_024, scale: 0.66 },
  { fileName: 'monochrome-icon.png', size: 1_024, scale: 0.66, isMonochrome: true },
  { fileName: 'splash-icon.png', size: 1_024, scale: 1 },
  { fileName: 'notification-icon.png', size: 96, scale: 1.25, isMonochrome: true },
];

/** A drop of water with one row of waterline tiles. */
function drawIcon({ size, scale, background = 'none', isMonochrome }: IconSpec): string {
  const getFill = (color: string): string => (isMonochrome ? onHero : color);
  const tiles = Array.from({ length: TILE_COUNT }, (_, index) => {
    const fill = getFill(index === 3 ? action : WATER_COLOR);
    return `<rect x="${249 + index * TILE_PITCH}" y="567" width="${TILE_SIZE}" height="${TILE_SIZE}" fill="${fill}"/>`;
  });
  return `<svg width="${size}" height="${size}" viewBox="0 0 1024 1024" style="display:block">
    <rect width="1024" height="1024" fill="${background}"/>
    <clipPath id="drop"><path d="${DROP_PATH}"/></clipPath>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" clip-path="url(#drop)">
      <rect width="1024" height="553" fill="${onHero}"/>
      ${tiles.join('')}
      <rect y="675" width="1024" height="349" fill="${getFill(WATER_COLOR)}"/>
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setContent(drawIcon(icon));
    await page
      .locator('svg')
      .screenshot({ path: `assets/${icon.fileName}`, omitBackground: !icon.background });
  }
  await browser.close();
}

void renderIcons();
