import { THEMES } from '../../utils/theme.js';

const { action, link } = THEMES.light.colors;

// Its tip touches the foot of the picture, which is where a map anchors it.
const pin = (fill, glyph) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="108" height="132" viewBox="0 0 36 44">
    <path d="M18 43C15 37 2 30.5 2 17.5a16 16 0 0 1 32 0C34 30.5 21 37 18 43Z"
      fill="${fill}" stroke="#fff" stroke-width="2" stroke-linejoin="round" />
    ${glyph}
  </svg>`);

export const MAP_PINS = {
  'assets/pin-desk.png': pin(
    action,
    `<path fill="#fff" d="M9 17.5h18a9 8.5 0 0 1-18 0ZM18.5 16c-.5-4.5 2-7 6-7 .3 4.2-2 6.7-6 7Z
      M17 16c-3.2 0-5-1.8-5-5 3.2 0 5 1.8 5 5Z" />`,
  ),
  'assets/pin-rider.png': pin(
    link,
    `<g fill="none" stroke="#fff" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="11.5" cy="21.5" r="3.5" /><circle cx="24.5" cy="21.5" r="3.5" />
      <circle cx="21.5" cy="8.8" r="1" /><path d="M18 22.5v-4.5l-3-2.3 4-3.5 2.3 3h2.7" />
    </g>`,
  ),
};
