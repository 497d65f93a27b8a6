import type {Page} from '@playwright/test';

/**
 * Enlarges text as a phone's font size setting does, which the browser build
 * ignores. The limits mirror `MAX_FONT_SCALES` in components/common/typography.ts.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scale => {
    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>(
        '[dir=auto], span',
      )) {
        const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
        if (!element.style.fontSize) {
          const size = parseFloat(fontSize);
          const isLimited =
            size < 15 || (fontFamily.includes('Condensed') && size > 15);
          const factor =
            size === 42 || size >= 96
              ? 1
              : Math.min(scale, isLimited ? 1.2 : scale);
          element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
          element.style.fontSize = `${size * factor}px`;
        }
      }
    }).observe(document, {childList: true, subtree: true});
  }, fontScale);
}
