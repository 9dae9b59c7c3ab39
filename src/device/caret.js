/** Where a field's caret is: as last reported, or else at the end of its text. */
export const caretOf = (field, reported, text) => ({
  start: Math.min(text.length, reported?.start ?? text.length),
  end: Math.min(text.length, reported?.end ?? text.length),
});
