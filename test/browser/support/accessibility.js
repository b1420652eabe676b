import { AxeBuilder } from '@axe-core/playwright';

const MIN_TARGET_SIZE = 44;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These rules concern a web page's zoom and hardware keyboard scrolling, which a phone provides.
const BROWSER_ONLY_RULES = ['meta-viewport', 'scrollable-region-focusable'];

function findSmallTargets(minTargetSize) {
  const selector =
    'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minTargetSize)
    .map(
      (element) =>
        `target-size: "${element.ariaLabel ?? element.textContent}" is ${element.offsetWidth} × ${element.offsetHeight}`,
    );
}

/** Returns one line for each WCAG A or AA violation and each control smaller than 44 points. */
export async function findAccessibilityProblems(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    ),
    ...(await page.evaluate(findSmallTargets, MIN_TARGET_SIZE)),
  ];
}
