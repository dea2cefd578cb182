import path from 'node:path';
import { chromium } from 'playwright-core';
import { SEAL } from '@core/seal-drawing';
import { BRAND_BLUE } from '@/palettes';
import { ROOT } from './run';
import { BROWSER, ensureSystemTools, findTool } from './tools';

interface IconFile {
  name: string;
  pixels: number;
  /** How much of the width the seal takes. */
  share: number;
  wax?: string;
  ground?: string;
}

const ICONS: IconFile[] = [
  { name: 'icon', pixels: 1024, share: 0.7, ground: BRAND_BLUE },
  // Android may crop all but the middle 61%.
  { name: 'adaptive-icon', pixels: 1024, share: 0.48 },
  { name: 'splash', pixels: 512, share: 0.9 },
  { name: 'notification-icon', pixels: 96, share: 0.92 },
  { name: 'favicon', pixels: 96, share: 1, wax: BRAND_BLUE },
];

function drawing({ share, wax = 'white', ground = 'transparent' }: IconFile): string {
  const side = SEAL.size / share;
  const impressions = SEAL.impressions.map(
    ({ d, width, opacity }) => `<path d="${d}" stroke-width="${width}" opacity="${opacity}"/>`,
  );
  return `<body style="margin:0;background:${ground}">
    <svg style="display:block" viewBox="${-side / 2} ${-side / 2} ${side} ${side}">
      <mask id="pressed">
        <path d="${SEAL.wax}" fill="white" stroke="white"/>
        <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">${impressions.join('')}</g>
      </mask>
      <path d="${SEAL.wax}" fill="${wax}" mask="url(#pressed)"/>
    </svg>`;
}

await ensureSystemTools([BROWSER]);
const browser = await chromium.launch({ executablePath: findTool(BROWSER) });
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.pixels, height: icon.pixels } });
  await page.setContent(drawing(icon));
  await page.screenshot({
    path: path.join(ROOT, 'assets', `${icon.name}.png`),
    omitBackground: !icon.ground,
  });
}
await browser.close();
