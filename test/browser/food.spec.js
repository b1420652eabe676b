import { scaleText } from '../../scripts/captureScreenshots/scaleText';
import { getControl, openTab, pickDate, press } from './support/actions';
import { expect, test } from './support/fixtures';
import { logLongestFood, LONGEST_FOOD } from './support/food';
import { openApp } from './support/preview';

const RESIZE_SETTLE_TIME_MS = 500;
const LONGEST_FOOD_ROW = new RegExp(`^${LONGEST_FOOD.Name},`);

test.beforeEach(({ page, previewUrl }) => openApp(page, previewUrl, { data: '1-week' }));

test('a leftward drag deletes an entry without opening it, and Undo restores it', async ({
  page,
}) => {
  await openTab(page, 'Food');
  const row = getControl(page, /^[^,]+, .+\skcal\s· .+protein$/);
  const label = await row.getAttribute('aria-label');
  const { x, y, width, height } = await row.boundingBox();

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();

  await expect(getControl(page, label)).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Undo');
  await expect(getControl(page, label)).toBeVisible();
});

test('Today keeps its layout when there are no usual foods', async ({ page }) => {
  await expect(getControl(page, /^Add .+ to lunch,/)).toBeVisible();
  const measureGap = async () =>
    (await page.getByText(/^Weight( trend)?$/).boundingBox()).y -
    (await getControl(page, 'Log food').boundingBox()).y;
  const expectedGap = await measureGap();

  await pickDate(page, /^Change date/, '2026-12-01');

  await expect(page.getByText(/^Your usual foods/)).toBeVisible();
  expect(await measureGap()).toBe(expectedGap);
});

// Runs in the page. Returns the text under `root` that is cut off, and figures split across lines.
function findClippedText(root) {
  function isClipped(box, element) {
    const { overflowX, overflowY } = getComputedStyle(element);
    // Content outside a scroll view can be scrolled to.
    if (overflowX === 'auto') {
      return false;
    }
    const bounds = element.getBoundingClientRect();
    const isCutAtSide = box.left < bounds.left - 1 || box.right > bounds.right + 1;
    if (overflowY === 'auto' || element === root) {
      return isCutAtSide;
    }
    const isCutAtEnd = box.top < bounds.top - 1 || box.bottom > bounds.bottom + 1;
    return (
      (overflowX === 'hidden' && (isCutAtSide || isCutAtEnd)) ||
      isClipped(box, element.parentElement)
    );
  }

  const clippedTexts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { currentNode: node } = walker;
    if (node.parentElement.closest('[aria-hidden="true"]')) {
      continue;
    }
    for (const { 0: word, index } of node.data.matchAll(/[^\s-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()];
      if (boxes.length > 1 || boxes.some((box) => isClipped(box, node.parentElement))) {
        clippedTexts.push(`"${word}" in "${node.data}"`);
      }
    }
  }
  return clippedTexts;
}

const LARGE_TEXT_VIEWS = [
  { name: 'Today', open: (page) => openTab(page, 'Today'), visibleText: /^10,\d{3} \// },
  { name: 'Food', visibleText: '10,000' },
  { name: 'the picker', open: (page) => press(page, 'Add to dinner'), visibleText: 'Recent' },
  {
    name: 'the servings sheet',
    open: (page) => press(page, LONGEST_FOOD_ROW),
    visibleText: 'Delete',
    rootSelector: '[aria-modal]',
  },
];

for (const { name, open, visibleText, rootSelector = '#root' } of LARGE_TEXT_VIEWS) {
  test(`edge case, Large text: ${name} has no clipped figure or unreachable button`, async ({
    page,
  }) => {
    await openTab(page, 'Food');
    await logLongestFood(page);
    await open?.(page);
    await expect(page.getByText(visibleText, { exact: true })).toBeVisible();

    await page.evaluate(() => Object.assign(window, { fontScale: 2 }) && null);
    await page.setViewportSize({ width: 375, height: 812 });
    await page.waitForTimeout(RESIZE_SETTLE_TIME_MS);
    await page.evaluate(scaleText, 2);

    const root = page.locator(rootSelector);
    expect(await root.evaluate(findClippedText)).toEqual([]);
    const controls = await root.getByRole('button').or(root.getByRole('radio')).all();
    expect(controls.length).toBeGreaterThan(0);
    for (const control of controls) {
      // A trial click scrolls to the control and fails if anything covers it.
      await control.click({ trial: true });
    }
  });
}
