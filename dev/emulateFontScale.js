import { Dimensions } from 'react-native';

/** Returns the nearest maxFontSizeMultiplier prop, which react-native-web does not put in the DOM. */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  let fiber = element[fiberKey];
  while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
}

/** Enlarges text as a phone's text size setting does; react-native-web has no such setting. */
export function emulateFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });

  function scaleNewText() {
    for (const element of document.querySelectorAll(
      ':is(div, h1)[dir]:not([data-scaled]), :is(input, textarea):not([data-scaled])',
    )) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    }
  }
  new MutationObserver(scaleNewText).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
