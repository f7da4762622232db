import { PixelRatio } from 'react-native';

export const MAX_FONT_SCALE = 2;

/** The scale at which the app draws text. iOS reports up to 3.571, which would overflow a layout. */
export const getFontScale = () => Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
