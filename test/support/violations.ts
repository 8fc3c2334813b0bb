import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns axe's serious and critical violations as `rule: html`. Runs only `ruleIds` if given. */
export async function findAxeViolations(page: Page, ruleIds?: string[]) {
  // The default mode opens a second page on each run to support iframes, which the app does not have.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .include('#app')
    .options({ resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? axe.withRules(ruleIds) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, '')}`),
    );
}

/** Returns the layout violations of the topmost modal, or of the screen if none is open, as `rule: text`. */
export function findLayoutViolations(page: Page, safeAreaInsets = { top: 0, bottom: 0 }) {
  return page.evaluate((insets) => {
    const MIN_TARGET_SIZE = 48;
    // react-native-paper-dates has fixed sizes: 46 dp for a day and 40 dp for its other buttons.
    const MIN_CALENDAR_TARGET_SIZE = 40;
    // Longer values may scroll within their input, and longer words may wrap.
    const MAX_UNSCROLLED_VALUE_LENGTH = 12;
    const MAX_UNBROKEN_WORD_LENGTH = 9;

    const violations = new Set<string>();
    const wordRects: { rect: DOMRect; element: Element; scrollParent?: Element }[] = [];

    const addViolation = (rule: string, element: Element) =>
      violations.add(`${rule}: ${(element.ariaLabel ?? element.textContent ?? '').slice(0, 40)}`);
    const getSelfAndAncestors = (element: Element | null): Element[] =>
      element ? [element, ...getSelfAndAncestors(element.parentElement)] : [];
    const isScrollable = (overflow: string) => overflow === 'auto' || overflow === 'scroll';

    function checkControl(element: HTMLElement) {
      const isInput = element.matches('input, textarea');
      // An input's touch target is the pressable box around it.
      const target = (isInput && element.closest('[tabindex="-1"]')) || element;
      const { width, height } = target.getBoundingClientRect();
      const isInCalendar = element.closest('[role="dialog"]:has([data-testid^="react-native-paper-dates"])');
      const minSize = isInCalendar ? MIN_CALENDAR_TARGET_SIZE : MIN_TARGET_SIZE;
      if (Math.round(Math.min(width, height)) < minSize) addViolation('target-size', element);
      if (!isInput && !element.role) addViolation('missing-role', element);
      const hasShortValue =
        element instanceof HTMLInputElement && element.value.length <= MAX_UNSCROLLED_VALUE_LENGTH;
      if (hasShortValue && element.scrollWidth > element.clientWidth + 1)
        addViolation('clipped-text', element);
    }

    /** Whether an ancestor that cannot scroll clips part of `rect`. */
    function isClipped(rect: DOMRect, element: Element) {
      const axes = [
        ['overflowX', 'left', 'right'],
        ['overflowY', 'top', 'bottom'],
      ] as const;
      return axes.some(([overflowProperty, start, end]) => {
        for (const ancestor of getSelfAndAncestors(element)) {
          const overflow = getComputedStyle(ancestor)[overflowProperty];
          if (isScrollable(overflow)) return false;
          if (overflow === 'visible') continue;
          const bounds = ancestor.getBoundingClientRect();
          if (rect[start] < bounds[start] - 1 || rect[end] > bounds[end] + 1) return true;
        }
        return false;
      });
    }

    function checkText(node: Text, element: Element) {
      const scrollParent = getSelfAndAncestors(element).find((ancestor) =>
        isScrollable(getComputedStyle(ancestor).overflowY),
      );
      const range = new Range();
      for (const { 0: word, index } of node.data.matchAll(/[^\s\-–/]+/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rects = [...range.getClientRects()];
        const mustNotBreak = word.length <= MAX_UNBROKEN_WORD_LENGTH || /\d[.,:]\d/.test(word);
        if (mustNotBreak && rects.some(({ top }) => top !== rects[0]!.top))
          violations.add(`broken-word: ${word}`);
        if (isClipped(range.getBoundingClientRect(), element)) addViolation('clipped-text', element);
        wordRects.push(...rects.map((rect) => ({ rect, element, scrollParent })));
      }
    }

    function checkOverlaps() {
      wordRects.forEach(({ rect, element, scrollParent }, index) => {
        for (const other of wordRects.slice(0, index)) {
          if (other.element === element || other.scrollParent !== scrollParent) continue;
          const overlapX = Math.min(rect.right, other.rect.right) - Math.max(rect.left, other.rect.left);
          const overlapY = Math.min(rect.bottom, other.rect.bottom) - Math.max(rect.top, other.rect.top);
          if (overlapX > 2 && overlapY > 3) addViolation('overlapping-text', element);
        }
      });
    }

    /** Scrolling text is within the safe area if its scroll container is. */
    function checkSafeArea() {
      for (const { rect, element, scrollParent } of wordRects) {
        const { top, bottom } = scrollParent?.getBoundingClientRect() ?? rect;
        if (top < insets.top || bottom > innerHeight - insets.bottom)
          addViolation('outside-safe-area', element);
      }
    }

    function checkFabClearance(fab: Element) {
      for (const { rect, element, scrollParent } of wordRects) {
        if (!scrollParent) continue;
        const remainingScroll =
          scrollParent.scrollHeight - scrollParent.clientHeight - scrollParent.scrollTop;
        if (rect.bottom - remainingScroll > fab.getBoundingClientRect().top)
          addViolation('covered-by-fab', element);
      }
    }

    const root = [...document.querySelectorAll('#app, [role="dialog"], [role="alertdialog"]')].at(-1)!;
    const visibleElements = [...root.querySelectorAll<HTMLElement>('*')].filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    );
    for (const element of visibleElements) {
      if (element.matches('textarea')) {
        checkControl(element);
        continue;
      }
      const { overflowX, overflowY } = getComputedStyle(element);
      if (isScrollable(overflowX) || isScrollable(overflowY)) {
        const minHeight = Math.min(element.scrollHeight, innerHeight / 3);
        if (element.clientHeight < minHeight) addViolation('scroll-area-height', element);
      } else if (element.tabIndex >= 0) {
        checkControl(element);
      }
      for (const node of element.childNodes) if (node instanceof Text) checkText(node, element);
    }
    checkOverlaps();
    checkSafeArea();
    visibleElements.filter(({ dataset }) => dataset.testid === 'fab').forEach(checkFabClearance);
    return [...violations];
  }, safeAreaInsets);
}
