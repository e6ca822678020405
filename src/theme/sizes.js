export const TOUCH_TARGET = 56;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 10;
export const PHONE_WIDTH = 480;

/** Sizes in points, before the text size setting and the phone's own scale. */
export const TYPE = {
  figure: {size: 30, weight: '700'},
  title: {size: 26, weight: '700'},
  heading: {size: 21, weight: '700'},
  large: {size: 21, weight: '700'},
  strong: {size: 18, weight: '700'},
  body: {size: 18, weight: '400'},
  label: {size: 16, weight: '700'},
  small: {size: 16, weight: '400'},
};
