import { getContrast } from 'color2k';
import fc from 'fast-check';

import { createGradient, createTint, getLegibleColor, getTextColorOn } from './colors';

const colorArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const OPTIONS = { seed: 1, examples: [['#ffffff'], ['#ffff00'], ['#777777']] as [string][] };

test('text on any brand colour has a contrast of 4.5', () => {
  fc.assert(
    fc.property(colorArbitrary, (color) => {
      expect(getContrast(getTextColorOn(color), color)).toBeGreaterThanOrEqual(4.5);
    }),
    OPTIONS,
  );
});

test('text in any brand colour has a contrast of 4.5 on its tint', () => {
  fc.assert(
    fc.property(colorArbitrary, (color) => {
      expect(getContrast(getLegibleColor(color), createTint(color))).toBeGreaterThanOrEqual(4.5);
    }),
    OPTIONS,
  );
});

test('text on any brand gradient has a contrast of 4.5 at its far stop', () => {
  fc.assert(
    fc.property(colorArbitrary, (color) => {
      const [shade] = createGradient(color);
      expect(getContrast(getTextColorOn(color), shade)).toBeGreaterThanOrEqual(4.5);
    }),
    OPTIONS,
  );
});

test('a legible colour is unchanged', () => {
  expect(getLegibleColor('#1B5E3A')).toBe('#1B5E3A');
});
