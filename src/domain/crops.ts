/**
 * Each row holds the English, Marathi and Hindi names of one crop. A wrong match could report a
 * spray as safe, so a name that can mean two crops is left out: in Hindi, सीताफल is also a pumpkin.
 */
const CROP_NAMES = [
  ['amla', 'aonla', 'आवळा', 'आवळे', 'आंवला', 'आँवला'],
  ['apple', 'apples', 'सफरचंद', 'सेब'],
  ['banana', 'bananas', 'केळ', 'केळी', 'केळे', 'केला', 'केले'],
  ['ber', 'बोर', 'बोरे', 'बेर'],
  ['cashew', 'cashews', 'काजू'],
  ['coconut', 'coconuts', 'नारळ', 'नारियल'],
  ['custard apple', 'custard apples', 'सीताफळ', 'सिताफळ', 'शरीफा', 'शरीफ़ा'],
  ['dragon fruit', 'dragonfruit', 'ड्रॅगन फ्रूट', 'ड्रैगन फ्रूट'],
  ['fig', 'figs', 'अंजीर'],
  ['grape', 'grapes', 'द्राक्ष', 'द्राक्षे', 'द्राक्षं', 'अंगूर', 'draksha', 'angoor'],
  ['guava', 'guavas', 'पेरू', 'पेरु', 'अमरूद'],
  ['jackfruit', 'फणस', 'कटहल'],
  ['jamun', 'जांभूळ', 'जामुन'],
  ['lemon', 'lemons', 'लिंबू', 'नींबू'],
  ['litchi', 'lychee', 'लिची', 'लीची'],
  ['mango', 'mangoes', 'mangos', 'आंबा', 'आंबे', 'आम'],
  ['orange', 'oranges', 'संत्रा', 'संत्री', 'संत्रे', 'संतरा', 'संतरे'],
  ['papaya', 'papayas', 'पपई', 'पपीता', 'पपीते'],
  ['pomegranate', 'pomegranates', 'डाळिंब', 'डाळींब', 'डाळिंबे', 'अनार', 'dalimb', 'anar'],
  ['sapota', 'chikoo', 'chiku', 'चिकू', 'चिक्कू', 'चीकू'],
  ['strawberry', 'strawberries', 'स्ट्रॉबेरी'],
  ['sweet lime', 'mosambi', 'मोसंबी', 'मौसंबी', 'मौसमी'],
] as const;

/** Keyboards differ in how they encode a nukta, and some insert zero-width joiners. */
function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/\u200c|\u200d/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

const CROP_KEYS_BY_NAME = new Map<string, string>(
  CROP_NAMES.flatMap((names) => names.map((name) => [normalizeName(name), names[0]] as const)),
);

/** The names of one crop share a key. A name that CROP_NAMES lacks is its own key. */
export function getCropKey(crop: string): string {
  const name = normalizeName(crop);
  return CROP_KEYS_BY_NAME.get(name) ?? name;
}

export function isSameCrop(firstCrop: string, secondCrop: string): boolean {
  return getCropKey(firstCrop) === getCropKey(secondCrop);
}

/** False when either crop is empty, and therefore unknown. */
export function isOtherCrop(firstCrop: string, secondCrop: string): boolean {
  return firstCrop !== '' && secondCrop !== '' && !isSameCrop(firstCrop, secondCrop);
}
