// Renders the phone app's icons from its mark: npx tsx dev/renderAppIcons.ts
import { blue, lightColors } from '@buriti/contracts/tokens';
import path from 'node:path';
import sharp from 'sharp';
import { MARK_PATH, MARK_SIZE } from '@buriti/contracts/markPath';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../mobile/assets');

interface IconDefinition {
  fileName: string;
  size: number;
  /** The mark's share of the icon's width. */
  markScale: number;
  /** Corner radius of the gradient background, in view box units. Without it the background is transparent. */
  backgroundRadius?: number;
}

const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', size: 1024, markScale: 0.68, backgroundRadius: 0 },
  // Android may mask all but a circle of 61 % of an adaptive icon's width.
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.48 },
  { fileName: 'splash-icon.png', size: 1024, markScale: 0.8 },
  { fileName: 'notification-icon.png', size: 96, markScale: 0.95 },
  { fileName: 'favicon.png', size: 96, markScale: 0.8, backgroundRadius: 22 },
];

function buildSvg({ size, markScale, backgroundRadius }: IconDefinition): string {
  const offset = (MARK_SIZE * (1 - markScale)) / 2;
  const background = `<rect width="100%" height="100%" rx="${backgroundRadius}" fill="url(#gradient)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
    <linearGradient id="gradient" x2="1" y2="1">
      <stop stop-color="${blue[600]}"/><stop offset="1" stop-color="${blue[900]}"/>
    </linearGradient>
    ${backgroundRadius === undefined ? '' : background}
    <path d="${MARK_PATH}" fill="${lightColors.onPrimary}" transform="translate(${offset} ${offset}) scale(${markScale})"/>
  </svg>`;
}

for (const icon of ICONS) {
  await sharp(Buffer.from(buildSvg(icon)))
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, icon.fileName));
}
