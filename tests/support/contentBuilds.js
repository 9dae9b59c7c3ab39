import { buildDatabase } from '../../scripts/content/buildDatabase.js';
import { readContent } from '../../scripts/content/readContent.js';

/** Two real builds. The second rewords word 1, drops word 2, and makes durare impersonal. */
export async function contentBuilds() {
  const content = readContent();
  const [first, , ...words] = content.words;
  const changed = {
    ...content,
    verbs: content.verbs.map((verb) =>
      verb.infinitive === 'durare' ? { ...verb, subjects: 'third' } : verb,
    ),
    words: [...words, { ...first, english: 'hiya' }].map((word, at) => ({ ...word, rank: at + 1 })),
  };
  return [await buildDatabase(content, 1), await buildDatabase(changed, 2)];
}
