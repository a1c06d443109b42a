// These functions run in the page, so they use nothing from this module's scope.

/** Resolves once the DOM has stopped changing, which ends layout and animation. */
export function waitUntilStable() {
  const QUIET_PERIOD_MS = 150;
  const TIMEOUT_MS = 3000;
  const deadline = performance.now() + TIMEOUT_MS;
  return new Promise(resolve => {
    let changedAt = performance.now();
    let quietFrameCount = 0;
    const observer = new MutationObserver(() => {
      changedAt = performance.now();
      quietFrameCount = 0;
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    requestAnimationFrame(function checkFrame(now) {
      quietFrameCount += 1;
      const isQuiet = quietFrameCount > 3 && now - changedAt > QUIET_PERIOD_MS;
      if (isQuiet || now > deadline) {
        observer.disconnect();
        resolve();
      } else {
        requestAnimationFrame(checkFrame);
      }
    });
  });
}

/**
 * Returns a style sheet that enlarges the mounted text as a phone's font scale
 * does. react-native-web drops the props that limit scaling, so React is asked.
 */
export function createFontScaleCss(fontScale) {
  function getScale(element) {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber'),
    );
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) {
        return 1;
      }
      if (props.maxFontSizeMultiplier) {
        return Math.min(fontScale, props.maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  const elements = document.querySelectorAll('[dir=auto], [dir=auto] span');
  const rules = [...elements].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  return rules.join('\n');
}

/** Returns the names of the visible controls that are under 44 points on a side. */
export function listSmallTargets() {
  const MIN_SIZE = 44;
  const selector =
    '[role=button], [role=tab], [role=switch], [role=radio], [role=slider], input';
  return [...document.querySelectorAll(selector)]
    .filter(({ offsetWidth, offsetHeight }) => {
      const size = Math.min(offsetWidth, offsetHeight);
      return size > 0 && size < MIN_SIZE;
    })
    .map(element => element.ariaLabel ?? element.textContent);
}
