import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

async function violationsOn(page: Page) {
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run()");
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

/** axe finds nothing, in light and in dark. It looks again while colours are still changing. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await expect.poll(() => violationsOn(page), { message: colorScheme }).toEqual([]);
  }
}

/** No visible text or control reaches past the sides of the screen. */
export async function expectNothingClipped(page: Page) {
  const overflowing = () =>
    page.evaluate(() =>
      [...document.querySelectorAll("[dir=auto], [role=button], input")]
        .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
        // The gradebook scrolls sideways.
        .filter((element) => !element.closest("[data-testid=grid-frame]"))
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < -1 || right > innerWidth + 1;
        })
        .map((element) => element.textContent),
    );
  await expect.poll(overflowing).toEqual([]);
}
