// Entry n takes a progress database from format n to n + 1. A released entry never changes.
export const MIGRATIONS = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
    newPerDay INTEGER NOT NULL DEFAULT 10 CHECK (newPerDay BETWEEN 0 AND 50),
    reminderOn INTEGER NOT NULL DEFAULT 0 CHECK (reminderOn IN (0, 1)),
    reminderTime TEXT NOT NULL DEFAULT '19:00'
      CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]' AND reminderTime < '24'),
    speechRate REAL NOT NULL DEFAULT 0.9 CHECK (speechRate BETWEEN 0.5 AND 1),
    contentVersion INTEGER NOT NULL DEFAULT 0 CHECK (contentVersion >= 0)
  ) STRICT;
  INSERT INTO settings (id) VALUES (1);

  CREATE TABLE cards (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('verb', 'phrase', 'word')),
    itemId INTEGER NOT NULL,
    tense TEXT CHECK ((tense IS NOT NULL) = (kind = 'verb')),
    person INTEGER CHECK (person IS NULL OR (kind = 'verb' AND person BETWEEN 0 AND 5)),
    ef REAL NOT NULL DEFAULT 2.5 CHECK (ef >= 1.3),
    reps INTEGER NOT NULL DEFAULT 0 CHECK (reps >= 0),
    interval INTEGER NOT NULL DEFAULT 0 CHECK (interval BETWEEN 0 AND 36500),
    due TEXT NOT NULL CHECK (due IS date(due)),
    state TEXT NOT NULL DEFAULT 'new' CHECK (state IN ('new', 'learning', 'review')),
    lapsedOn TEXT CHECK (lapsedOn IS date(lapsedOn)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX cards_by_item ON cards (kind, itemId, ifnull(tense, ''), ifnull(person, -1));
  CREATE INDEX cards_by_tense ON cards (tense, updatedAt) WHERE tense IS NOT NULL;
  CREATE INDEX cards_by_due ON cards (due, kind, tense, itemId, person) WHERE state <> 'new';
  CREATE INDEX cards_unseen ON cards (kind) WHERE state = 'new';

  CREATE TABLE review_logs (
    id INTEGER PRIMARY KEY,
    cardId INTEGER NOT NULL REFERENCES cards ON DELETE CASCADE,
    at TEXT NOT NULL,
    grade INTEGER NOT NULL CHECK (grade BETWEEN 0 AND 5),
    typed TEXT,
    result TEXT CHECK (result IN ('exact', 'accentless', 'wrong'))
  ) STRICT;
  CREATE INDEX review_logs_by_card ON review_logs (cardId);

  CREATE TABLE day_activity (
    date TEXT PRIMARY KEY CHECK (date IS date(date)),
    reviews INTEGER NOT NULL DEFAULT 0 CHECK (reviews >= 0),
    introduced INTEGER NOT NULL DEFAULT 0 CHECK (introduced BETWEEN 0 AND reviews),
    streak INTEGER NOT NULL CHECK (streak >= 1)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX day_activity_by_streak ON day_activity (streak);

  CREATE TABLE stars (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('verb', 'phrase', 'word')),
    itemId INTEGER NOT NULL,
    UNIQUE (kind, itemId)
  ) STRICT;

  CREATE TABLE conjugation_forms (
    id INTEGER PRIMARY KEY,
    verbId INTEGER NOT NULL,
    tense TEXT NOT NULL,
    person INTEGER CHECK (person BETWEEN 0 AND 5),
    form TEXT NOT NULL,
    searchKey TEXT NOT NULL
  ) STRICT;
  CREATE INDEX conjugation_forms_by_key ON conjugation_forms (searchKey);

  -- Kept by triggers, so that Home and Mastery never count the cards.
  CREATE TABLE card_totals (
    kind TEXT NOT NULL,
    tense TEXT NOT NULL,
    cards INTEGER NOT NULL,
    studied INTEGER NOT NULL,
    learned INTEGER NOT NULL,
    mastered INTEGER NOT NULL,
    PRIMARY KEY (kind, tense)
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER card_added AFTER INSERT ON cards BEGIN
    INSERT INTO card_totals VALUES (
      new.kind, ifnull(new.tense, ''),
      1, new.state <> 'new', new.state = 'review', new.interval >= 21
    ) ON CONFLICT DO UPDATE SET
      cards = cards + 1,
      studied = studied + excluded.studied,
      learned = learned + excluded.learned,
      mastered = mastered + excluded.mastered;
  END;

  CREATE TRIGGER card_scheduled AFTER UPDATE OF state, interval ON cards
  WHEN new.state <> old.state OR (new.interval >= 21) <> (old.interval >= 21) BEGIN
    UPDATE card_totals SET
      studied = studied + (new.state <> 'new') - (old.state <> 'new'),
      learned = learned + (new.state = 'review') - (old.state = 'review'),
      mastered = mastered + (new.interval >= 21) - (old.interval >= 21)
    WHERE kind = old.kind AND tense = ifnull(old.tense, '');
  END;

  CREATE TRIGGER card_removed AFTER DELETE ON cards BEGIN
    UPDATE card_totals SET
      cards = cards - 1,
      studied = studied - (old.state <> 'new'),
      learned = learned - (old.state = 'review'),
      mastered = mastered - (old.interval >= 21)
    WHERE kind = old.kind AND tense = ifnull(old.tense, '');
  END;
  `,
];
