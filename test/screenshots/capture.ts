import {expect, type Page} from '@playwright/test';

const PHONE = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
};
const SMALL_PHONE = {
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
};

const LARGE_TEXT_CSS = Object.entries({
  display: [28, 36],
  title: [22, 28],
  heading: [17, 24],
  body: [15, 22],
  input: [15, 22],
  caption: [13, 18],
  badge: [12, 16],
})
  .map(
    ([name, [size, lineHeight]]) =>
      `.text-${name} {font-size: ${2 * size}px !important; line-height: ${2 * lineHeight}px !important}`,
  )
  .join('\n');

const VARIANTS = [
  {directory: 'large-text', colorScheme: 'light', ...PHONE},
  {directory: 'small', colorScheme: 'light', ...SMALL_PHONE},
  {directory: 'dark', colorScheme: 'dark', ...PHONE},
  {directory: 'light', colorScheme: 'light', ...PHONE},
] as const;

/** Resolves once the DOM has been still for 150 ms, or after 2 s. */
function waitForStableLayout(page: Page) {
  return page.evaluate(
    () =>
      new Promise(resolve => {
        let timer = setTimeout(resolve, 150);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, 150);
        });
        observer.observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        setTimeout(() => resolve(observer.disconnect()), 2000);
      }),
  );
}

/** Lists the visible controls that have no label or are under 44 points in either dimension. */
function listInaccessibleControls(page: Page) {
  const selector =
    'button, input:not([type=date], [type=time]), textarea, [role=radio], [role=tab], [role=switch], [role=checkbox], [role=link], [role=option]';
  return page
    .locator('#root')
    .locator(selector)
    .filter({visible: true})
    .evaluateAll(controls =>
      controls.flatMap(control => {
        const {width, height} = control.getBoundingClientRect();
        const label = control.getAttribute('aria-label') ?? control.textContent;
        return label && Math.min(width, height) >= 43.5
          ? []
          : [`"${label}" is ${width}x${height}`];
      }),
    );
}

/** Checks the page's controls, and writes it to screenshots/<variant>/<name>.png, for each of VARIANTS. */
export async function captureScreen(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const {directory, colorScheme, viewport, insets} of VARIANTS) {
    const largeTextStyle =
      directory === 'large-text'
        ? await page.addStyleTag({content: LARGE_TEXT_CSS})
        : undefined;
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await waitForStableLayout(page);
    await page.screenshot({path: `screenshots/${directory}/${name}.png`});
    await largeTextStyle?.evaluate(element => (element as Element).remove());
  }
  expect.soft(await listInaccessibleControls(page), name).toEqual([]);
}

export async function scrollToEnd(page: Page) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 10_000);
}
