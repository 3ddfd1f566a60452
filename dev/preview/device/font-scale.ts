import type { ReactNode } from 'react';
import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

type WebTextProps = TextProps & { dataSet?: Record<string, unknown> };
type RenderText = (props: WebTextProps, ref: unknown) => ReactNode;

/** Scales text as the system setting does on a phone, which react-native-web does not implement. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;

  // react-native-web resets the value on each resize. This listener precedes those of the app.
  const setWindowFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  addScaleAttribute(Text, fontScale);
  addScaleAttribute(TextInput, fontScale);

  const scaledSizes = new CSSStyleSheet();
  scaledSizes.replaceSync(`[data-font-scale] {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height) !important;
  }`);
  document.adoptedStyleSheets = [scaledSizes];
  new MutationObserver(() => scaleTextElements(scaledSizes)).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'data-font-scale'],
  });
}

/** The scaling props never reach the DOM, so `component` is made to render them as `data-font-scale`. */
function addScaleAttribute(component: object, fontScale: number): void {
  const renderText = Reflect.get(component, 'render') as RenderText;
  const renderWithAttribute: RenderText = (props, ref) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || Infinity;
    return renderText(
      { ...props, dataSet: { ...props.dataSet, fontScale: Math.min(fontScale, maxScale) } },
      ref,
    );
  };
  Reflect.set(component, 'render', renderWithAttribute);
}

function scaleTextElements(scaledSizes: CSSStyleSheet): void {
  scaledSizes.disabled = true;
  const unscaledSizes = Array.from(document.querySelectorAll<HTMLElement>('[data-font-scale]'), (element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of unscaledSizes) {
    const scaleLength = (length: string): string =>
      length === 'normal' ? length : `calc(${length} * ${element.dataset.fontScale})`;
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
  }
  scaledSizes.disabled = false;
}
