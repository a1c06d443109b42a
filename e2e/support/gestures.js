const STEP_COUNT = 12;
const STEP_DELAY_MS = 16;

async function getCenter(locator) {
  // A trial click waits until the element is visible, still and uncovered.
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function createMouse({ mouse }) {
  return {
    async press({ x, y }) {
      await mouse.move(x, y);
      await mouse.down();
    },
    move: ({ x, y }) => mouse.move(x, y),
    release: () => mouse.up(),
  };
}

/** Playwright's touchscreen only taps, so moves go through the DevTools protocol. */
async function createFinger(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    press: point => dispatchTouch('touchStart', [point]),
    move: point => dispatchTouch('touchMove', [point]),
    release: () => dispatchTouch('touchEnd', []),
  };
}

/**
 * Drags from the center of `locator` by `{x, y}` pixels. It holds for `holdMs`
 * before moving, and awaits `beforeRelease()` with the pointer still down.
 */
export async function dragBy(
  locator,
  { x = 0, y = 0 },
  { pointer = 'touch', holdMs = 0, beforeRelease } = {},
) {
  const page = locator.page();
  const start = await getCenter(locator);
  const input =
    pointer === 'touch' ? await createFinger(page) : createMouse(page);

  await input.press(start);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    await input.move({ x: start.x + x * fraction, y: start.y + y * fraction });
    await page.waitForTimeout(STEP_DELAY_MS);
  }
  await beforeRelease?.();
  await input.release();
}

/** Drags from the center of `locator` to the center of `target`. */
export async function dragTo(locator, target, options) {
  const end = await getCenter(target);
  const start = await getCenter(locator);
  await dragBy(locator, { x: end.x - start.x, y: end.y - start.y }, options);
}
