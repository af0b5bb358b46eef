/** Keeps text legible with any brand colour that a clinic chooses. */
import { darken, getContrast, hsla, mix, parseToHsla, toHex } from 'color2k';

/** WCAG 2 level AA for body text. */
const MIN_CONTRAST_RATIO = 4.5;
const DARKENING_STEP = 0.02;
const TINT_LIGHTNESS = 0.93;
const TINT_SATURATION_RATIO = 0.7;
const GRADIENT_SHADE_WEIGHT = 0.35;

export function isHexColor(text: string): boolean {
  return /^#[0-9A-Fa-f]{6}$/.test(text);
}

/** Returns white or black, whichever contrasts more. One of them always reaches 4.5. */
export function getTextColorOn(backgroundColor: string): string {
  const isDark = getContrast('white', backgroundColor) >= getContrast('black', backgroundColor);
  return isDark ? 'white' : 'black';
}

/** The other stop is further from the text colour than `color`, so the contrast only rises. */
export function createGradient(color: string): [string, string] {
  const shade = getTextColorOn(color) === 'white' ? 'black' : 'white';
  return [toHex(mix(color, shade, GRADIENT_SHADE_WEIGHT)), color];
}

export function createTint(color: string): string {
  const [hue, saturation] = parseToHsla(color);
  return toHex(hsla(hue, saturation * TINT_SATURATION_RATIO, TINT_LIGHTNESS, 1));
}

/** Darkens `color` until it is legible as text on its own tint, and therefore on white. */
export function getLegibleColor(color: string): string {
  const tint = createTint(color);
  let textColor = color;
  while (getContrast(textColor, tint) < MIN_CONTRAST_RATIO) {
    textColor = toHex(darken(textColor, DARKENING_STEP));
  }
  return textColor;
}
