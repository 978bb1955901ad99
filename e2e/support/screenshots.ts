import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import type { Language } from '@vieiro/common/languages';
import path from 'node:path';
import { recordCapture, SCREENSHOT_DIRECTORY } from './contactSheets';
import { test as baseTest, expect } from './fixtures';
import { Phone, PHONE_VIEWPORT } from './phone';

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  /** Sets what the browser cannot emulate, such as the language. */
  apply?: (page: Page) => Promise<void>;
}

interface CaptureOptions {
  /** A taller viewport, to show a screen that scrolls. */
  heightPt?: number;
  /** Scrolled to the middle of the screen in each variant. */
  focus?: Locator;
  page?: Page;
  /** The first one is restored afterwards. */
  variants?: [Variant, ...Variant[]];
}

/** Scrolling by keyboard is a browser concern; a phone's screen reader scrolls any region. */
const DISABLED_AXE_RULES = ['scrollable-region-focusable'];
const QUIET_PERIOD_MS = 200;
const SETTLE_TIMEOUT_MS = 3000;

type LanguageSetter = (phone: Phone, lang: Language) => Promise<void>;

export function createPhoneVariants(
  setLanguage: LanguageSetter = (phone, lang) => phone.updateSettings({ lang }),
): [Variant, ...Variant[]] {
  const createTextSetter = (lang: Language, textScale: number) => async (page: Page) => {
    const phone = new Phone(page);
    await setLanguage(phone, lang);
    await phone.setSwitches({ textScale });
  };
  return [
    {
      name: 'light',
      viewport: PHONE_VIEWPORT,
      colorScheme: 'light',
      apply: createTextSetter('en', 1),
    },
    { name: 'dark', viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
    {
      name: 'german-large',
      viewport: { width: 320, height: 640 },
      colorScheme: 'light',
      apply: createTextSetter('de', 2),
    },
  ];
}

/** Submits again in each language, since a field's error keeps the language of its validation. */
export async function createFormVariants(submitButton: Locator): Promise<[Variant, ...Variant[]]> {
  const button = await submitButton.elementHandle();
  return createPhoneVariants(async (phone, lang) => {
    await phone.updateSettings({ lang });
    await waitUntilSettled(phone.page);
    await button?.dispatchEvent('click');
    await waitUntilSettled(phone.page);
    await button?.waitForElementState('enabled');
  });
}

/** Waits for the fonts, then until the document stops changing or the timeout passes. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietPeriodMs, timeoutMs }) => {
      await document.fonts.ready;
      const deadlineMs = performance.now() + timeoutMs;
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (hasChanged && performance.now() < deadlineMs) {
        hasChanged = false;
        await new Promise((resolve) =>
          setTimeout(() => requestAnimationFrame(resolve), quietPeriodMs),
        );
      }
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: SETTLE_TIMEOUT_MS },
  );
}

async function applyVariant(page: Page, variant: Variant, heightPt?: number): Promise<void> {
  await page.setViewportSize({ ...variant.viewport, height: heightPt ?? variant.viewport.height });
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await variant.apply?.(page);
  await waitUntilSettled(page);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(DISABLED_AXE_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.failureSummary} in ${node.html.replace(/ class="[^"]*"/g, '')}`,
      ),
    );
}

export const test = baseTest.extend<{
  captureScreen: (name: string, options?: CaptureOptions) => Promise<void>;
}>({
  captureScreen: ({ page: defaultPage }, provide, testInfo) =>
    provide(
      async (
        name,
        { heightPt, focus, page = defaultPage, variants = createPhoneVariants() } = {},
      ) => {
        const area = path.basename(testInfo.file, '.screens.ts');
        // A handle, because the locator matches only the English text.
        const focusElement = await focus?.elementHandle();
        for (const variant of variants) {
          await applyVariant(page, variant, heightPt);
          if (focusElement) {
            await focusElement.evaluate((element) => element.scrollIntoView({ block: 'center' }));
            await waitUntilSettled(page);
          }
          const filePath = path.join(SCREENSHOT_DIRECTORY, area, `${name}.${variant.name}.png`);
          await page.screenshot({ path: filePath, animations: 'disabled' });
          await recordCapture({
            area,
            name,
            variantName: variant.name,
            widthPt: variant.viewport.width,
            filePath,
          });
          expect
            .soft(await listSeriousViolations(page), `accessibility of ${name}.${variant.name}`)
            .toEqual([]);
        }
        await applyVariant(page, variants[0]);
      },
    ),
});

export { expect };
