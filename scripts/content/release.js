import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { listCells } from '../../src/conjugation/conjugate.js';

// The last released content: its version, its fingerprint, and what each id has meant.
const RELEASE_FILE = 'content/release.json';
const RETIRED = 'retired';

const hash = (value, length) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, length);

export const readRelease = () => JSON.parse(readFileSync(RELEASE_FILE, 'utf8'));

export const writeRelease = (release) =>
  writeFileSync(RELEASE_FILE, `${JSON.stringify(release, null, 1)}\n`);

/** Covers the engine's forms too, since devices cache them and keep cards for them. */
export const fingerprintOf = (content) =>
  hash([content, content.verbs.map((verb) => listCells(verb))], 16);

// An id keeps its meaning while one of these stays, so either side of a card can be corrected.
const MARKS = {
  verbs: ({ infinitive }) => [infinitive],
  phrases: ({ italian, english }) => [italian, english],
  words: ({ italian, english }) => [italian, english],
};

function marksById(content) {
  const entries = Object.entries(MARKS).flatMap(([table, marksOf]) =>
    content[table].map((row) => [
      `${table} ${row.id}`,
      marksOf(row)
        .map((mark) => hash(mark, 6))
        .join(' '),
    ]),
  );
  return Object.fromEntries(entries);
}

/** The ids that now mean another item than they did in the release. */
export function reusedIds(content, release) {
  return Object.entries(marksById(content))
    .filter(([id, marks]) => {
      const released = release.ids[id]?.split(' ');
      return released && !marks.split(' ').some((mark, at) => mark === released[at]);
    })
    .map(([id]) => id);
}

/** The release that follows `release` when the content is `content`. */
export function nextRelease(content, release) {
  const reused = reusedIds(content, release);
  if (reused.length > 0) {
    throw new Error(`These ids now mean other items; give those new ids: ${reused.join(', ')}`);
  }
  const fingerprint = fingerprintOf(content);
  if (fingerprint === release.fingerprint) return release;
  const retired = Object.fromEntries(Object.keys(release.ids).map((id) => [id, RETIRED]));
  return {
    contentVersion: release.contentVersion + 1,
    fingerprint,
    ids: { ...retired, ...marksById(content) },
  };
}
