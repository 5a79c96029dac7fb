import { expect, type Locator } from '@playwright/test';

import type { AppPage } from '../support/AppPage';

const TRANSITION_MS = 350;

/** Saves the screen in light and dark, once `landmark` is visible. */
export async function capture(
  { page }: AppPage,
  name: string,
  landmark: Locator,
) {
  await expect(landmark.first()).toBeVisible();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => requestAnimationFrame(resolve)),
        ),
    );
    await page.screenshot({
      path: `screenshots/${
        page.viewportSize()!.width
      }-${colorScheme}/${name}.png`,
    });
  }
}

/** Like `capture`, on a screen tall enough to show all the scrolling content. */
export async function captureWhole(
  app: AppPage,
  name: string,
  landmark: Locator,
) {
  await expect(landmark.first()).toBeVisible();
  const viewport = app.page.viewportSize()!;
  const hiddenHeight = await app.page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('#root div')].filter(
      element => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(
      0,
      ...scrollViews.map(
        element => element.scrollHeight - element.clientHeight,
      ),
    );
  });
  await app.page.setViewportSize({
    ...viewport,
    height: viewport.height + hiddenHeight,
  });
  await capture(app, name, landmark);
  await app.page.setViewportSize(viewport);
}
