import { basename, join } from 'node:path';
import { expect, test } from '../../support/fixtures';
import {
  createFontScaleCss,
  listSmallTargets,
  waitUntilStable,
} from './pageScripts';
import { PHONE_VARIANTS } from './variants';

const setTheme = (device, theme) =>
  device.evaluate(
    ({ services }, name) => services.settings.update({ theme: name }),
    theme,
  );

/** Returns a function that undoes the theme and the font scale. */
async function applyVariant(device, variant) {
  const { page } = device;
  const { viewport, colorScheme, theme, fontScale } = variant;
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  if (theme) {
    await setTheme(device, theme);
    return () => setTheme(device, 'system');
  }
  if (fontScale) {
    await page.evaluate(waitUntilStable);
    const content = await page.evaluate(createFontScaleCss, fontScale);
    const styleTag = await page.addStyleTag({ content });
    return () => styleTag.evaluate(element => element.remove());
  }
  return undefined;
}

/**
 * Saves the current screen as `<group>/<name>.<variant>.png` for each variant.
 * `prepare` runs before every picture, for a state that resizing or time ends.
 */
export async function capture(
  device,
  name,
  { variants = PHONE_VARIANTS, prepare } = {},
) {
  const { page } = device;
  const groupName = basename(test.info().file, '.capture.js');
  const directory = join(process.env.SCREENSHOT_DIRECTORY, groupName);
  for (const variant of variants) {
    const undoVariant = await applyVariant(device, variant);
    await prepare?.();
    await page.evaluate(waitUntilStable);
    await page.screenshot({
      path: join(directory, `${name}.${variant.name}.png`),
    });
    await undoVariant?.();
  }
  await applyVariant(device, variants[0]);
  await page.evaluate(waitUntilStable);
  expect
    .soft(await page.evaluate(listSmallTargets), `small targets in ${name}`)
    .toEqual([]);
}

/** Waits for `text`, and then captures the screen. */
export async function captureText(device, name, text, options) {
  const matches = device.page.getByText(text).filter({ visible: true });
  await expect(matches.first()).toBeVisible();
  await capture(device, name, options);
}

/** Presses `button`, captures the sheet that it opens, and closes the sheet. */
export async function captureSheet(device, name, button, options) {
  const { page } = device;
  const backdrop = page.getByRole('button', { name: 'Close', exact: true });
  await button.click();
  await expect(backdrop).toBeVisible();
  await capture(device, name, options);
  await backdrop.click({ position: { x: 10, y: 10 } });
  await expect(backdrop).toBeHidden();
}

/** Captures the end of the screen's list, which must be clear of the bars. */
export function captureEnd(device, name) {
  const { page } = device;
  async function scrollToEnd() {
    await page.evaluate(waitUntilStable);
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 10000);
    await page.evaluate(waitUntilStable);
  }
  return capture(device, name, { prepare: scrollToEnd });
}
