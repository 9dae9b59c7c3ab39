import { text } from 'node:stream/consumers';
import { checkAnswer } from '../src/answers/checkAnswer.js';
import { readVerbs, verbFinder } from './content/readVerbs.js';
import { runCommand } from './runCommand.js';

const HEADER = /^infinitive\s*\t/i;

function checkRow(line, findVerb) {
  // Not a quoted table: quotation marks in the typed text are the learner's own.
  const [infinitive, tense, personText, typed] = line.split('\t');
  if (typed === undefined) {
    throw new Error('Expected infinitive, tense, person and typed text, separated by tabs');
  }
  if (!/^[0-5]?$/.test(personText.trim())) {
    throw new Error(`The person is "${personText}", but must be 0 to 5, or empty`);
  }
  const person = personText.trim() ? Number(personText) : null;
  const prompt = { verb: findVerb(infinitive), tense: tense.trim().toLowerCase(), person };
  return checkAnswer(prompt, typed).result;
}

await runCommand(async () => {
  const findVerb = verbFinder(readVerbs());
  const lines = (await text(process.stdin)).split(/\r\n?|\n/);
  const results = lines.map((line, index) => {
    if (!line.trim() || HEADER.test(line)) return '';
    try {
      return `${checkRow(line, findVerb)}\n`;
    } catch (cause) {
      throw new Error(`Line ${index + 1}: ${cause.message}`, { cause });
    }
  });
  process.stdout.write(results.join(''));
});
