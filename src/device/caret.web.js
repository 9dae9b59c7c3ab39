// The browser's selection events can lag behind typing, but its field can be asked.
export const caretOf = (field) => ({ start: field.selectionStart, end: field.selectionEnd });
