import { getContrast } from 'color2k';

import { colors, type ColorName } from './tokens';
import { tones } from './tones';

const PAGE_BACKGROUNDS: ColorName[] = ['surface', 'canvas', 'field'];
const TINTS = Object.values(tones).map((tone) => tone.background);

const TEXT_PAIRS: [ColorName, ColorName[]][] = [
  ['foreground', [...PAGE_BACKGROUNDS, ...TINTS]],
  ['secondary', [...PAGE_BACKGROUNDS, ...TINTS]],
  ['primary', [...PAGE_BACKGROUNDS, 'primary-tint']],
  ['danger', [...PAGE_BACKGROUNDS, 'danger-tint']],
  ['warning', [...PAGE_BACKGROUNDS, 'warning-tint']],
  ['info', [...PAGE_BACKGROUNDS, 'info-tint']],
  ['inverse', ['primary', 'primary-light', 'danger', 'foreground']],
];

test.each(TEXT_PAIRS)('%s text has a contrast of 4.5 on each of its backgrounds', (text, names) => {
  const ratios = names.map((name) => getContrast(colors[text], colors[name]));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
