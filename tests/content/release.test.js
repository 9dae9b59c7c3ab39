import { readContent } from '../../scripts/content/readContent.js';
import {
  fingerprintOf,
  nextRelease,
  readRelease,
  reusedIds,
} from '../../scripts/content/release.js';

const content = readContent();
const release = readRelease();
const [word, ...otherWords] = content.words;
const withWords = (...words) => ({ ...content, words: [...words, ...otherWords] });

test('the content and its forms are those of the last release (if not: npm run release:content)', () => {
  expect(reusedIds(content, release)).toEqual([]);
  expect(fingerprintOf(content)).toBe(release.fingerprint);
});

test('only a change raises contentVersion', () => {
  expect(nextRelease(content, release).contentVersion).toBe(release.contentVersion);
  const next = nextRelease(withWords({ ...word, english: 'hi there' }), release);
  expect(next.contentVersion).toBe(release.contentVersion + 1);
});

test('an id never comes to mean another item, even after its item has gone', () => {
  const other = withWords({ ...word, italian: 'zappa', english: 'hoe' });
  expect(() => nextRelease(other, release)).toThrow(`words ${word.id}`);
  expect(() => nextRelease(other, nextRelease(withWords(), release))).toThrow(`words ${word.id}`);
});
