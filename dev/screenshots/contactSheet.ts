import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

const COLUMN_COUNT = 6;
const CAPTURES_PER_SHEET = 12;
const CELL = { width: 390, height: 844, gap: 16, captionHeight: 28 };

async function buildCell(filePath: string, index: number): Promise<OverlayOptions[]> {
  const left = CELL.gap + (index % COLUMN_COUNT) * (CELL.width + CELL.gap);
  const top = Math.floor(index / COLUMN_COUNT) * (CELL.captionHeight + CELL.height + CELL.gap);
  const caption = `<svg width="${CELL.width}" height="${CELL.captionHeight}"><text y="20" font-family="sans-serif" font-size="16">${path.parse(filePath).name}</text></svg>`;
  const { width } = await sharp(filePath).metadata();
  return [
    { input: Buffer.from(caption), left, top },
    {
      input: await sharp(filePath)
        .resize(width / 2)
        .toBuffer(),
      left,
      top: top + CELL.captionHeight,
    },
  ];
}

/** Lays the captures out on sheets named `pathPrefix-1.png` onwards, and returns their paths. */
export async function writeContactSheets(
  capturePaths: string[],
  pathPrefix: string,
): Promise<string[]> {
  const sheetPaths: string[] = [];
  for (let start = 0; start < capturePaths.length; start += CAPTURES_PER_SHEET) {
    const cells = await Promise.all(
      capturePaths.slice(start, start + CAPTURES_PER_SHEET).map(buildCell),
    );
    const width = CELL.gap + Math.min(cells.length, COLUMN_COUNT) * (CELL.width + CELL.gap);
    const height =
      Math.ceil(cells.length / COLUMN_COUNT) * (CELL.captionHeight + CELL.height + CELL.gap);
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await sharp({ create: { width, height, channels: 3, background: '#D9D4C7' } })
      .composite(cells.flat())
      .toFile(sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
