/**
 * Runs in the page. Scales text as a phone does at the system text size `fontScale`, which a
 * browser cannot emulate. react-native-web does not put maxFontSizeMultiplier in the DOM, so it is
 * read from React's fiber.
 */
export function scaleText(fontScale) {
  function findMaxFontScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      fiber = fiber.return;
    }
    return null;
  }

  for (const element of document.querySelectorAll('#root *, [aria-modal] *')) {
    const maxFontScale = findMaxFontScale(element);
    if (maxFontScale) {
      const scale = Math.min(fontScale, maxFontScale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }
  }
}
