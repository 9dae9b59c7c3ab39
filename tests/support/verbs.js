import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { readVerbs, verbFinder } from '../../scripts/content/readVerbs.js';

export const VERBS = readVerbs();
export const verb = verbFinder(VERBS);

export const readTsv = (file) =>
  Papa.parse(readFileSync(file, 'utf8'), {
    delimiter: '\t',
    header: true,
    skipEmptyLines: true,
    fastMode: true,
  }).data;
