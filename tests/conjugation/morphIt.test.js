import { VERBS } from '../support/verbs.js';
import { morphItForm, settle, SETTLED, simpleCells, withoutClitic } from './sources.js';

test("Morph-it!'s form is right in every simple cell, or its fault is listed", () => {
  const cells = VERBS.map(withoutClitic).flatMap((verb) =>
    simpleCells(verb)
      .map((cell) => ({
        ...cell,
        verb,
        theirs: morphItForm(verb.infinitive, cell.tense, cell.person),
      }))
      .filter(({ theirs }) => theirs),
  );
  const differing = cells.filter(({ forms, theirs }) => !forms.includes(theirs));

  expect(
    settle(
      'morph-it',
      differing.map(({ verb, theirs }) => `${verb.infinitive} ${theirs}`),
    ),
  ).toEqual(SETTLED);
  expect(cells.length).toBeGreaterThan(46_000);
  process.stdout.write(`Morph-it!: ${cells.length} cells compared, ${differing.length} differ\n`);
});
