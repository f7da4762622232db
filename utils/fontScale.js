import { PixelRatio } from 'react-native';

export const MAX_FONT_SCALE = 2;

/** A header doesn't scroll, so a larger one would leave no room for content above the keyboard. */
export const MAX_HEADER_FONT_SCALE = 1.4;

/** The scale at which the app draws text. iOS reports up to 3.571, which would overflow a layout. */
export const getFontScale = () => Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
