import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { typography } from './typography';

/** The limit for text in a header or footer. Unbounded, it would leave no room for the content. */
export const BAR_MAX_FONT_SCALE = 1.4;

/** The default `maxFontSizeMultiplier` of every Text below the provider. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Headings stop growing at the size of body text at 200 %, where a long word still fits a line. */
const MAX_SCALED_FONT_SIZE = 32;

export function useMaxFontScale(variant: keyof typeof typography): number {
  return (
    use(MaxFontScaleContext) ??
    Math.max(BAR_MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize)
  );
}

// Window sizes divided by the font scale.
const MIN_REGULAR_WIDTH = 280;
const MIN_REGULAR_HEIGHT = 660;

/** Large text needs the whole width of a card, so decorative tiles are left out. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** A small phone or large text leaves too few lines for the content under a fixed header. */
export function useIsShortLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
