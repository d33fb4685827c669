const MAX_FILE_NAME_LENGTH = 255;

/** PostgreSQL rejects NUL and lone surrogates, and bidirectional controls would reorder the text around the name. */
const UNSAFE_CHARACTERS = /[\p{Control}\p{Surrogate}\p{Bidi_Control}]/gu;

/** React Native percent-encodes a multipart `filename`. Other clients do not, so invalid escapes are literal text. */
function decodePercentEscapes(text: string) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Converts a multipart `filename` parameter to one line of display text. The result is never used as a path. */
export function parseFileName(parameter = '') {
  const characters = [...decodePercentEscapes(parameter).replace(UNSAFE_CHARACTERS, '')];
  return characters.slice(0, MAX_FILE_NAME_LENGTH).join('').trim();
}
