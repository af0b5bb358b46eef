import { isSameCrop } from './crops';

test.each([
  ['Grape', 'Grapes'],
  ['Grapes', 'द्राक्ष'],
  ['द्राक्षे', 'अंगूर'],
  ['डाळिंब', 'POMEGRANATE'],
  ['Mangoes', 'आम'],
  [' Custard  apple ', 'सीताफळ'],
  ['शरी\u095eा', 'शरीफ\u093cा'],
  ['द्राक्\u200dष', 'Grape'],
  ['Avocado', 'avocado '],
])('"%s" and "%s" are the same crop', (firstCrop, secondCrop) => {
  expect(isSameCrop(firstCrop, secondCrop)).toBe(true);
});

test.each([
  ['Grape', 'Grapefruit'],
  ['Grape', 'Grap'],
  ['Grape', 'Wine grape'],
  ['Grape', 'Grape, Mango'],
  ['Apple', 'Custard apple'],
  ['Lemon', 'Sweet lime'],
  ['Orange', 'मोसंबी'],
  ['Custard apple', 'सीताफल'],
  ['Avocado', 'Avocados'],
  ['Grape', ''],
])('"%s" and "%s" are not known to be the same crop', (firstCrop, secondCrop) => {
  expect(isSameCrop(firstCrop, secondCrop)).toBe(false);
});
