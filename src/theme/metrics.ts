export const RADIUS = 12;
export const GUTTER = 16;
export const TOUCH_TARGET = 48;
export const BUTTON_HEIGHT = 56;
export const PRESSED_OPACITY = 0.6;

/** Body text scales without limit. Buttons stop here, or a fixed footer would fill the screen. */
export const LARGEST_BUTTON_SCALE = 1.6;

export const TYPE = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 33, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 23 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 15, lineHeight: 20 },
} as const;
