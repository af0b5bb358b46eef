import { createSearchText, getSearchTerms, matchesSearchTerms } from './search';

function isFound(query: string, ...parts: string[]) {
  return matchesSearchTerms(createSearchText(...parts), getSearchTerms(query));
}

/** Each row lists the spellings of one name. */
const NAMES = [
  'गणेश Ganesh',
  'पाटील Patil Paatil',
  'जाधव Jadhav Jadhao Jadhaw',
  'शिंदे Shinde',
  'देशमुख Deshmukh',
  'गायकवाड Gaikwad Gayakwad Gaykwad',
  'पवार Pawar Pavar',
  'चव्हाण Chavan Chavhan',
  'विठ्ठल Vitthal Vithal Vittal',
  'ज्ञानेश्वर Dnyaneshwar Gyaneshwar Jnaneshwar',
  'पंढरपूर Pandharpur',
  'सांगोला Sangola',
  'तुकाराम Tukaram',
  'लक्ष्मण Laxman Lakshman',
  'संदीप Sandeep Sandip',
  'संभाजी Sambhaji',
  'कृष्णा Krishna Krushna',
  'ऋषिकेश Rushikesh Rishikesh',
  'बाळासाहेब Balasaheb',
  'भाऊसाहेब Bhausaheb',
  'चौधरी Chaudhari Choudhary Chowdhari',
  'कुलकर्णी Kulkarni',
  'भोसले Bhosale Bhosle',
  'कांबळे Kamble Kambale',
  'साळुंखे Salunkhe Salunke',
  'सूर्यवंशी Suryawanshi Suryavanshi',
  'क्षीरसागर Kshirsagar',
  'कुऱ्हाडे Kurhade',
  'झेंडे Zende Jhende',
  'फडतरे Phadtare Fadtare',
  'तासगाव Tasgaon Tasgav',
  'नाशिक Nashik Nasik',
  'आटपाडी Atpadi Aatpadi',
  'इंदापूर Indapur',
  'मंगळवेढा Mangalwedha',
  'विजय Vijay',
  'यादव Yadav',
  'सिंह Singh Sinh',
  'शेख Shaikh Sheikh',
  'ओंकार Onkar',
  'पूजा Pooja Puja',
  'डॉक्टर Doktar',
].map((row) => row.split(' '));

describe.each(NAMES.map((spellings) => [spellings[1], spellings] as const))(
  '%s',
  (_name, spellings) => {
    const pairs = spellings.flatMap((query) => spellings.map((stored) => ({ query, stored })));

    test('is found by each of its spellings', () => {
      expect(pairs.filter(({ query, stored }) => !isFound(query, stored))).toEqual([]);
    });

    test('is found at every keystroke of its stored spelling', () => {
      const missedPrefixes = spellings.flatMap((stored) =>
        Array.from(stored, (_, index) => stored.slice(0, index + 1)).filter(
          (prefix) => !isFound(prefix, stored),
        ),
      );
      expect(missedPrefixes).toEqual([]);
    });

    test('finds no other name', () => {
      const otherNames = NAMES.filter((row) => row !== spellings).flat();
      const matches = otherNames.filter((name) => spellings.some((query) => isFound(query, name)));
      expect(matches).toEqual([]);
    });
  },
);

test.each(['g', 'ga', 'gan', 'gane', 'ganes', 'patil ganesh', 'SANGOLA pat', ' ganesh  पाटील '])(
  '"%s" finds a farmer stored in Devanagari',
  (query) => {
    expect(isFound(query, 'गणेश पाटील', 'सांगोला')).toBe(true);
  },
);

test('every word of the query must match', () => {
  expect(isFound('ganesh jadhav', 'Ganesh Patil')).toBe(false);
});

test('a word does not match the middle of another word', () => {
  expect(isFound('til', 'Ganesh Patil')).toBe(false);
});

test.each(['3210', '98765 43210', '+91 98765 43210', '+91 987', '09876543210', '३२१०', '+9'])(
  '"%s" finds a phone number',
  (query) => {
    expect(isFound(query, 'Ganesh Patil', '9876543210')).toBe(true);
  },
);

test.each(['GV-142', 'gv 142', '142', 'draft-7f3a', '7F3'])('"%s" finds a bill', (query) => {
  expect(isFound(query, 'GV-142', 'DRAFT-7F3A')).toBe(true);
});

test.each(['%', '_', '3211'])('"%s" finds nothing', (query) => {
  expect(isFound(query, 'Ganesh Patil', '9876543210')).toBe(false);
});

test('a blank query has no terms', () => {
  expect(getSearchTerms('  ')).toEqual([]);
});

test('a name in another script is found as typed', () => {
  expect(isFound('ರಮೇಶ', 'ರಮೇಶ ಪಾಟೀಲ')).toBe(true);
});
