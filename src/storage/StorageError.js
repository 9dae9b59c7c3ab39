const MESSAGES = {
  save: "Couldn't save progress. Try again.",
  read: "Couldn't read your progress. Try again.",
  damaged: 'Your progress file is damaged, so it has been left exactly as it is.',
  newer: 'Your progress was saved by a newer version of this app. Update the app to go on.',
  busy: 'The app is already open in another tab. Close that tab, then try again.',
  content: "Couldn't load the verbs, phrases and words. Your progress is safe. Try again.",
};

/** An error whose message is written for the learner. */
export class StorageError extends Error {
  constructor(reason, cause) {
    super(MESSAGES[reason], { cause });
    this.reason = reason;
  }

  /** Names a failure, with `reason` for one that SQLite's own message does not explain. */
  static from(error, reason) {
    if (error instanceof StorageError) return error;
    if (/malformed|not a database/i.test(error.message)) return new StorageError('damaged', error);
    if (/NoModificationAllowedError/.test(error.message)) return new StorageError('busy', error);
    return new StorageError(reason, error);
  }
}
