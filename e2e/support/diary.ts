import { expect, type Locator, type Page } from '@playwright/test';
import type { Schemas } from '@vieiro/common/api/types';
import type { TestAccount } from './accounts';
import type { Phone } from './phone';
import { API_URL } from './stack';

const LANDSCAPES = [
  { sky: ['#8EC5E8', '#F4EBD0'], hills: ['#8DAE8B', '#5C8A57', '#2F5D3A'], sunX: 0.25 },
  { sky: ['#5B6FA8', '#F6B26B'], hills: ['#8A6F8E', '#5A4A72', '#2E2A4A'], sunX: 0.55 },
  { sky: ['#C9D6DA', '#F1F3EE'], hills: ['#A9BDB6', '#7C9A86', '#4E6B4B'], sunX: 0.7 },
];

/** Draws a JPEG of hills and a path. */
export async function drawPhoto(page: Page, index: number, width = 1200): Promise<Buffer> {
  const landscape = LANDSCAPES[index % LANDSCAPES.length]!;
  const dataUrl = await page.evaluate(
    ({ sky, hills, sunX, size, phase }) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: size,
        height: size * 0.75,
      });
      const context = canvas.getContext('2d')!;
      context.scale(size / 400, size / 400);
      const gradient = context.createLinearGradient(0, 0, 0, 190);
      sky.forEach((color, offset) => gradient.addColorStop(offset, color));
      context.fillStyle = gradient;
      context.fillRect(0, 0, 400, 300);
      context.fillStyle = '#FFF3C4';
      context.arc(sunX * 400, 105, 22, 0, 7);
      context.fill();
      hills.forEach((color, row) => {
        context.fillStyle = color;
        context.beginPath();
        for (let x = 0; x <= 400; x += 4) {
          context.lineTo(x, 145 + row * 30 + 16 * Math.sin(x / (55 + row * 20) + phase + row * 2));
        }
        context.lineTo(400, 300);
        context.lineTo(0, 300);
        context.fill();
      });
      context.fillStyle = '#E4D3A8';
      context.fill(new Path2D('M140 300Q230 255 195 222H203Q265 255 230 300Z'));
      return canvas.toDataURL('image/jpeg');
    },
    { ...landscape, size: width, phase: index },
  );
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

export function getButton({ page }: Phone, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getEntryTextInput({ page }: Phone): Locator {
  return page.getByRole('textbox', { name: 'Your day' });
}

export async function addPhotos(phone: Phone, count: number, width?: number): Promise<void> {
  const files = [];
  for (let index = 0; index < count; index += 1) {
    const buffer = await drawPhoto(phone.page, index + count, width);
    files.push({ name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer });
  }
  const fileChooser = phone.page.waitForEvent('filechooser');
  await getButton(phone, 'Add photos').click();
  await (await fileChooser).setFiles(files);
  await expect(phone.page.getByText(`${Math.min(count, 10)} / 10`)).toBeVisible();
}

export async function saveEntry(phone: Phone): Promise<void> {
  await getButton(phone, 'Save').click();
  await expect(getEntryTextInput(phone)).toBeHidden();
}

export async function openEditor(phone: Phone): Promise<void> {
  await phone.openTab('Diary');
  await getButton(phone, 'Add').click();
}

export async function addEntry(phone: Phone, text: string, photoCount = 0): Promise<void> {
  await openEditor(phone);
  await getEntryTextInput(phone).fill(text);
  if (photoCount > 0) await addPhotos(phone, photoCount);
  await saveEntry(phone);
}

export async function listServerEntries({
  headers,
}: TestAccount): Promise<Schemas['DiaryEntry'][]> {
  const response = await fetch(`${API_URL}/diary`, { headers });
  return ((await response.json()) as Schemas['DiaryChanges']).entries;
}

export async function createServerEntry(
  { headers }: TestAccount,
  fields: Partial<Schemas['DiaryEntryInput']>,
): Promise<void> {
  const response = await fetch(`${API_URL}/diary/${crypto.randomUUID()}`, {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(fields),
  });
  expect(response.status).toBe(200);
}
