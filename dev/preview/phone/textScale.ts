import type { TextProps } from 'react-native';
import { subscribeToSwitch, switches } from '../sharedState';

/** Text and TextInput as react-native-web renders them. SVG text does not scale on a phone. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] :is(span, a), input, textarea';
const METRICS_ATTRIBUTE = 'data-text-metrics';

interface ReactFiber {
  memoizedProps: Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> | null;
  return: ReactFiber | null;
}

/** react-native-web drops the font scaling props, so they are read from the React tree. */
function getMaxScale(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as ReactFiber | null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function computeScaledDeclarations(element: Element, textScale: number): string {
  const scale = Math.min(textScale, getMaxScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
  return `font-size: calc(${fontSize} * ${scale}) !important; line-height: ${scaledLineHeight} !important`;
}

/** Multiplies font sizes and line heights, and nothing else, by the text scale switch. */
export function applyTextScale(): void {
  const styleSheet = new CSSStyleSheet();
  const ruleIndexes = new Map<string, number>();
  document.adoptedStyleSheets.push(styleSheet);

  function getRuleIndex(declarations: string): number {
    let index = ruleIndexes.get(declarations);
    if (index === undefined) {
      index = ruleIndexes.size;
      ruleIndexes.set(declarations, index);
      styleSheet.insertRule(`[${METRICS_ATTRIBUTE}="${index}"] { ${declarations} }`);
    }
    return index;
  }

  function scaleText(): void {
    const { textScale } = switches.get();
    styleSheet.disabled = true;
    if (textScale === 1) return;
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
    const declarations = elements.map((element) => computeScaledDeclarations(element, textScale));
    declarations
      .map(getRuleIndex)
      .forEach((ruleIndex, index) =>
        elements[index]?.setAttribute(METRICS_ATTRIBUTE, String(ruleIndex)),
      );
    styleSheet.disabled = false;
  }

  new MutationObserver(scaleText).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
  subscribeToSwitch((state) => state.textScale, scaleText);
}
