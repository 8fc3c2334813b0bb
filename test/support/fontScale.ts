import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

// Emulates the system font scale, which react-native-web fixes at 1. Like iOS and Android, it reports
// `fontScale` through `Dimensions` and scales each text up to its `maxFontSizeMultiplier`.

/** Makes `Dimensions` read `window.fontScale`. Call it before the page loads. */
export function enableFontScaling(page: Page) {
  return page.route('**/assets/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', 'fontScale: window.fontScale ?? 1,');
    await route.fulfill({ response, body });
  });
}

/** The fields of a React fiber that `setFontScale` reads, since the scaling props never reach the DOM. */
interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

/** Applies `scale` to the text that is currently rendered. Text rendered later needs another call. */
export async function setFontScale(page: Page, scale: number) {
  await page.evaluate((fontScale) => {
    Object.assign(window, { fontScale });
    window.visualViewport!.dispatchEvent(new Event('resize'));
  }, scale);

  await page.locator('#app').evaluate(async (container, fontScale) => {
    const overrides = new Map<Element, Keyframe>();

    function collectOverrides(fiber: Fiber, inheritedScale: number) {
      const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      const textScale = allowFontScaling ? Math.min(inheritedScale, maxFontSizeMultiplier || Infinity) : 1;
      const element = fiber.stateNode;
      if (element instanceof Element && element.matches('[dir="auto"], input, textarea') && textScale > 1) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        overrides.set(element, {
          fontSize: `${parseFloat(fontSize) * textScale}px`,
          lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * textScale}px`,
        });
      }
      for (let { child } = fiber; child; child = child.sibling) collectOverrides(child, textScale);
    }

    // A filled animation overrides a style and leaves the inline styles that React manages unchanged.
    for (const animation of document.getAnimations()) if (animation.id === 'fontScale') animation.cancel();
    const rootFiber = Object.entries(container).find(([key]) => key.startsWith('__reactContainer'))![1];
    collectOverrides(rootFiber.stateNode.current, fontScale);
    overrides.forEach((style, element) => element.animate([style], { id: 'fontScale', fill: 'forwards' }));
    await new Promise(requestAnimationFrame);
  }, scale);
}
