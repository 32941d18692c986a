import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  stateNode: unknown;
  return: Fiber | null;
}

/** Stands in for the phone's text size setting, which react-native-web ignores. */
export function applyFontScale(fontScale: number): void {
  const setDimensions = (): unknown => Object.assign(Dimensions.get('window'), { fontScale });
  setDimensions();
  Dimensions.addEventListener('change', setDimensions);

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('div[dir], h1[dir], input, textarea')) {
      const { allowFontScaling = true, maxFontSizeMultiplier } = readTextProps(element);
      const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
      element.style.setProperty('text-size-adjust', `${scale * 100}%`);
    }
  }).observe(document.body, { childList: true, subtree: true });
}

/** react-native-web does not forward the scaling props to the DOM, so they are read from React's tree. */
function readTextProps(element: HTMLElement): TextProps {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps;
    fiber = fiber.return;
  }
  return {};
}
