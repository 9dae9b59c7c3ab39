import { bandsFor } from '../catalog/words.js';

const verbLists = new WeakMap();

/** All verbs in rank order. Read once, since search and the engine work on these records. */
export async function loadVerbs({ content }) {
  if (!verbLists.has(content)) {
    // As one JSON value, so that the rows do not cross to JavaScript cell by cell.
    const { list } = await content.read((sql) =>
      sql.one(
        `SELECT json_group_array(json_object(
           'id', id, 'infinitive', infinitive, 'english', english, 'auxiliary', auxiliary,
           'usualAuxiliary', usualAuxiliary, 'model', model, 'subjects', subjects,
           'presentParticiple', presentParticiple, 'isIrregular', isIrregular, 'rank', rank
         )) AS list FROM (SELECT * FROM verbs ORDER BY rank)`,
      ),
    );
    verbLists.set(content, JSON.parse(list));
  }
  return verbLists.get(content);
}

const ITEMS_BY_ID = {
  verb: 'SELECT verbs.* FROM json_each(?) JOIN verbs ON verbs.id = value ORDER BY key',
  phrase: 'SELECT phrases.* FROM json_each(?) JOIN phrases ON phrases.id = value ORDER BY key',
  word: 'SELECT words.* FROM json_each(?) JOIN words ON words.id = value ORDER BY key',
};

/** Items of one kind, in the order of their ids. */
export const loadItems = ({ content }, kind, ids) =>
  content.read((sql) => sql.all(ITEMS_BY_ID[kind], JSON.stringify(ids)));

export const loadItem = async (store, kind, id) => (await loadItems(store, kind, [id]))[0];

/** The themes in order, each with its phrases' ids. */
export async function loadThemes({ content }) {
  const themes = await content.read((sql) =>
    sql.all(
      `SELECT id, name, (SELECT json_group_array(id) FROM phrases WHERE themeId = themes.id) AS ids
       FROM themes ORDER BY "order"`,
    ),
  );
  return themes.map(({ ids, ...theme }) => ({ ...theme, phraseIds: JSON.parse(ids) }));
}

export const loadPhrases = ({ content }, themeId) =>
  content.read((sql) => sql.all('SELECT * FROM phrases WHERE themeId = ? ORDER BY rank', themeId));

/** The bands of words, each with its first few as a preview. */
export const loadBands = ({ content }) =>
  content.read(async (sql) => {
    const { count } = await sql.one('SELECT max(rank) AS count FROM words');
    const bands = bandsFor(count);
    const previews = await sql.all(
      `SELECT (SELECT group_concat(italian, ', ') FROM words WHERE rank BETWEEN value AND value + 3)
       AS preview FROM json_each(?) ORDER BY key`,
      JSON.stringify(bands.map(({ first }) => first)),
    );
    return bands.map((band, index) => ({ ...band, ...previews[index] }));
  });

export const loadWords = ({ content }, { first, last }) =>
  content.read((sql) =>
    sql.all('SELECT * FROM words WHERE rank BETWEEN ? AND ? ORDER BY rank', first, last),
  );
