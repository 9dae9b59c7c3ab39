// The settings table's constraints refuse anything outside these.
export const NEW_PER_DAY = { min: 0, max: 50, step: 1 };
export const SPEECH_RATE = { min: 0.5, max: 1, step: 0.1 };

/** One step up or down, kept in range and free of float dust. */
export const stepped = (value, direction, { min, max, step }) =>
  Math.min(max, Math.max(min, Math.round((value + direction * step) * 10) / 10));
