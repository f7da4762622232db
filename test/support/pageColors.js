/** The computed background colour of the page in each theme. */
export const PAGE_COLORS = { light: 'rgb(248, 250, 252)', dark: 'rgb(7, 20, 38)' };
