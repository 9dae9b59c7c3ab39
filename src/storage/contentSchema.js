export const CONTENT_SCHEMA = `
  CREATE TABLE manifest (
    contentVersion INTEGER NOT NULL,
    fingerprint TEXT NOT NULL,
    rowCount INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE verbs (
    id INTEGER PRIMARY KEY,
    infinitive TEXT NOT NULL,
    english TEXT NOT NULL,
    auxiliary TEXT NOT NULL CHECK (auxiliary IN ('avere', 'essere', 'both')),
    usualAuxiliary TEXT NOT NULL CHECK (usualAuxiliary IN ('avere', 'essere')),
    model TEXT NOT NULL,
    subjects TEXT NOT NULL CHECK (subjects IN ('all', 'third', 'impersonal')),
    presentParticiple TEXT,
    isIrregular INTEGER NOT NULL CHECK (isIrregular IN (0, 1)),
    rank INTEGER NOT NULL UNIQUE
  ) STRICT;

  CREATE TABLE themes (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    "order" INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE phrases (
    id INTEGER PRIMARY KEY,
    themeId INTEGER NOT NULL REFERENCES themes,
    italian TEXT NOT NULL,
    english TEXT NOT NULL,
    register TEXT CHECK (register IN ('formal', 'informal')),
    isIdiom INTEGER NOT NULL CHECK (isIdiom = (literal IS NOT NULL)),
    literal TEXT,
    rank INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX phrases_by_theme ON phrases (themeId, rank);

  CREATE TABLE words (
    id INTEGER PRIMARY KEY,
    italian TEXT NOT NULL,
    english TEXT NOT NULL,
    pos TEXT NOT NULL,
    article TEXT,
    gender TEXT CHECK ((gender IS NULL) = (article IS NULL)),
    rank INTEGER NOT NULL UNIQUE
  ) STRICT;
`;
