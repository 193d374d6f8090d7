import type {Page} from '@playwright/test';

const QUIET_MS = 120;
const PATIENCE_MS = 3000;
const MAX_EXTRA_HEIGHT = 2400;
const NEGLIGIBLE_HEIGHT = 24;

/** Waits until the screen has stopped changing and its pictures have loaded. */
export function untilStill(page: Page) {
  return page.evaluate(
    async ([quietMs, patienceMs]) => {
      const start = performance.now();
      let changedAt = start;
      const observer = new MutationObserver(() => {
        changedAt = performance.now();
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      const isBusy = () =>
        performance.now() - changedAt < quietMs ||
        [...document.images].some(image => !image.complete) ||
        document
          .getAnimations()
          .some(
            ({playState, effect}) =>
              playState === 'running' &&
              effect.getTiming().iterations !== Infinity,
          );
      while (isBusy() && performance.now() - start < patienceMs) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [QUIET_MS, PATIENCE_MS],
  );
}

/** The scroll view of the frontmost screen or sheet, if it has one. */
function findScroller(page: Page) {
  return page.evaluateHandle(
    () =>
      [...document.querySelectorAll('div')].find(element => {
        if (!/auto|scroll/.test(getComputedStyle(element).overflowY)) {
          return false;
        }
        const {x, y, width, height} = element.getBoundingClientRect();
        return element.contains(
          document.elementFromPoint(x + width / 2, y + height / 2),
        );
      }) ?? document.body,
  );
}

/** If the screen scrolls, makes the phone long enough for it while `look` runs. */
export async function atFullLength(page: Page, look: () => Promise<unknown>) {
  const scroller = await findScroller(page);
  const {hidden, scrollTop} = await scroller.evaluate(element => ({
    hidden: element.scrollHeight - element.clientHeight,
    scrollTop: element.scrollTop,
  }));
  if (hidden > NEGLIGIBLE_HEIGHT) {
    const {width, height} = page.viewportSize();
    await page.setViewportSize({
      width,
      height: height + Math.min(hidden, MAX_EXTRA_HEIGHT),
    });
    await look();
    await page.setViewportSize({width, height});
    await scroller.evaluate((element, top) => {
      element.scrollTop = top;
    }, scrollTop);
  }
}
