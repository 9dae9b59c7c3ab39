import { readContent } from '../../scripts/content/readContent.js';
import { faceOf } from '../../src/catalog/items.js';
import { bandsFor } from '../../src/catalog/words.js';

const { words, phrases } = readContent();

test.each([
  ['zaino', 'lo zaino', 'noun, m.'],
  ['mano', 'la mano', 'noun, f.'],
  ['problema', 'il problema', 'noun, m.'],
  ['acqua', "l'acqua", 'noun, f.'],
  ['cantante', 'il/la cantante', 'noun, m. or f.'],
  ['essere', 'essere', "verb · noun, m. (l'essere)"],
])('%s reads as %s: %s', (spelling, italian, note) => {
  expect(
    faceOf(
      'word',
      words.find((word) => word.italian === spelling),
    ),
  ).toMatchObject({ italian, note });
});

test('nothing that is spoken holds a slash or a bracket', () => {
  const faces = [
    ...words.map((word) => faceOf('word', word)),
    ...phrases.map((phrase) => faceOf('phrase', phrase)),
  ];
  expect(faces.filter(({ spoken }) => /[/()]/.test(spoken))).toEqual([]);
});

test('the last band ends at the last word', () => {
  expect(bandsFor(206).map(({ name }) => name)).toEqual([
    'Essentials 1–100',
    'Essentials 101–200',
    'Essentials 201–206',
  ]);
});
