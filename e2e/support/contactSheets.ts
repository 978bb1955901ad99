import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import { appendFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { getLaunchOptions } from './chromium';

export const SCREENSHOT_DIRECTORY = path.resolve(import.meta.dirname, '../screenshots');

interface Capture {
  area: string;
  name: string;
  variantName: string;
  widthPt: number;
  filePath: string;
}

/** A file, because a failed test restarts its worker. Playwright empties the directory each run. */
const MANIFEST_PATH = path.resolve(import.meta.dirname, '../test-results/captures.jsonl');
const CAPTURES_PER_SHEET = 8;
const SHEET_WIDTH_PX = 1660;
const SHEET_STYLE = `
  body { display: flex; flex-wrap: wrap; gap: 20px; margin: 20px; background: #d9d5c7; }
  figure { margin: 0; font: 15px/2 sans-serif; }
  img { display: block; border-radius: 28px; }`;

export async function recordCapture(capture: Capture): Promise<void> {
  await appendFile(MANIFEST_PATH, `${JSON.stringify(capture)}\n`);
}

async function renderFigure({ name, widthPt, filePath }: Capture): Promise<string> {
  const source = `data:image/png;base64,${await readFile(filePath, 'base64')}`;
  return `<figure><figcaption>${name}</figcaption><img width="${widthPt}" src="${source}"></figure>`;
}

/** Writes AREA.VARIANT.N.png, with the captures in the order in which they were taken. */
export default async function writeContactSheets(): Promise<void> {
  if (!existsSync(MANIFEST_PATH)) return;
  const lines = (await readFile(MANIFEST_PATH, 'utf8')).trim().split('\n');
  const captures = lines.map((line) => JSON.parse(line) as Capture);
  const browser = await chromium.launch(getLaunchOptions());
  const getGroupName = ({ area, variantName }: Capture) => `${area}.${variantName}`;
  const page = await browser.newPage({
    viewport: { width: SHEET_WIDTH_PX, height: 100 },
  });
  for (const groupName of new Set(captures.map(getGroupName))) {
    const group = captures.filter((capture) => getGroupName(capture) === groupName);
    for (let sheetNumber = 1; group.length > 0; sheetNumber += 1) {
      const figures = await Promise.all(group.splice(0, CAPTURES_PER_SHEET).map(renderFigure));
      await page.setContent(`<style>${SHEET_STYLE}</style>${figures.join('')}`);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${groupName}.${sheetNumber}.png`),
        fullPage: true,
      });
    }
  }
  await browser.close();
}
