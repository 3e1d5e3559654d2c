import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir], span, input, textarea';

/** React Native for Web drops the font scaling props, so they are read from the `Text` fiber. */
function getMaxMultiplier(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  let fiber = element[fiberKey]?.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false || maxFontSizeMultiplier) {
      return maxFontSizeMultiplier ?? 1;
    }
  }
  return Infinity;
}

/** Scales text as a phone's text size setting does. Browsers have no equivalent: they zoom. */
export function emulateFontScale(fontScale) {
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);

  const scaledElements = new WeakSet();
  function scaleNewElements() {
    // Every size is read before any is written, because nested elements inherit theirs.
    const measurements = [...document.body.querySelectorAll(TEXT_SELECTOR)]
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const multiplier = Math.min(fontScale, getMaxMultiplier(element));
      scaledElements.add(element);
      element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
      element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
    }
  }
  new MutationObserver(scaleNewElements).observe(document.body, { childList: true, subtree: true });
}
