import { createNameMatcher } from './nameSearch';

function hasNameMatch(name: string, searchText: string): boolean {
  return createNameMatcher(searchText)({ name }) !== null;
}

test.each([
  ['Asha Rao', 'RAO asha'],
  ['Asha Rao', 'sha'],
  ['Ram Kumar', 'ramkumar'],
  ['Ramkumar', 'ram kumar'],
  ['D’Souza', "D'Souza"],
  ['D’Souza', 'dsouza'],
  ['R. K. Sharma', 'rk sharma'],
  ['Renée', 'renee'],
  ['\u095bोया', 'जोया'],
  ['ज\u093cोया', 'जोया'],
  ['जोया', '\u095bोया'],
  ['चाँदनी', 'चांदनी'],
  ['चान्दनी', 'चाँदनी'],
  ['चम्पा', 'चंपा'],
  ['ਹਰਪ੍ਰੀਤ ਕੌਰ', 'ਕੌਰ'],
  ['Asha Rao', ' '],
])('%j is an exact match for %j', (name, searchText) => {
  expect(createNameMatcher(searchText)({ name })).toBe('exact');
});

test.each([
  ['Meera Mira मीरा'],
  ['Pooja Puja पूजा'],
  ['Lakshmi Laxmi लक्ष्मी'],
  ['Shweta Sweta श्वेता'],
  ['Zoya Joya ज़ोया'],
  ['Preeti Priti प्रीति'],
  ['Gaurav Gourav गौरव'],
  ['Pinky Pinki पिंकी'],
  ['Priya Pria प्रिया'],
  ['Aarav Arav आरव'],
  ['Singh सिंह'],
  ['Sinha सिन्हा'],
  ['Verma वर्मा'],
  ['Sanjay संजय'],
  ['Chandni चाँदनी'],
  ['Champa चंपा'],
  ['Kamla कमला'],
  ['Aditya आदित्य'],
  ['Krishna कृष्ण'],
  ['Gyan ज्ञान'],
  ['Farhan फ़रहान'],
  ['Mohammad मोहम्मद'],
  ['Amit अमित'],
  ['Ravi रवि'],
])('the spellings %s find each other', (spellingsText) => {
  const spellings = spellingsText.split(' ');
  const misses = spellings.flatMap((name) =>
    spellings.filter((text) => !hasNameMatch(name, text)).map((text) => `${text} for ${name}`),
  );
  expect(misses).toEqual([]);
});

test.each([
  ['Rani', 'Ravi'],
  ['रानी', 'Ravi'],
  ['Anita', 'Amit'],
  ['अनिता', 'Amit'],
  ['Urvi', 'रवि'],
  ['समीर', 'meera'],
  ['Rohan', 'Mohan'],
  ['Jyoti', 'Zzz'],
  ['Asha Rao', 'asha verma'],
])('%j is not found by %j', (name, searchText) => {
  expect(hasNameMatch(name, searchText)).toBe(false);
});

test('another script is a similar match', () => {
  expect(createNameMatcher('joshi meera')({ name: 'मीरा जोशी' })).toBe('similar');
});

test('the symbols of a regular expression are punctuation', () => {
  expect(hasNameMatch('Asha', '(asha[*\\')).toBe(true);
});
