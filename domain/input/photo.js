// A covered lens gives noise that stays below this, out of 255.
const DIMMEST = 32;
const LEAST_LIT = 0.01;

/** Whether a picture is all but black. `pixels` has red, green, blue and alpha for each. */
export function isBlack(pixels) {
  let lit = 0;
  for (let at = 0; at < pixels.length; at += 4) {
    if (Math.max(pixels[at], pixels[at + 1], pixels[at + 2]) >= DIMMEST) lit++;
  }
  return lit < (LEAST_LIT * pixels.length) / 4;
}
