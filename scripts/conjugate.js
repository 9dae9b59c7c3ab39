import { listCells } from '../src/conjugation/conjugate.js';
import { readVerbs, verbFinder } from './content/readVerbs.js';
import { runCommand } from './runCommand.js';

await runCommand((infinitives) => {
  const all = readVerbs();
  const verbs = infinitives.length > 0 ? infinitives.map(verbFinder(all)) : all;
  const rows = verbs.flatMap((verb) =>
    listCells(verb).map(
      ({ tense, person, forms }) =>
        `${verb.infinitive}\t${tense}\t${person ?? ''}\t${forms.join('|')}\n`,
    ),
  );
  process.stdout.write(rows.join(''));
});
