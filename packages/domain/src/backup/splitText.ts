const BOUNDARIES = ['\n\n', '\n', ' '];

/** Returns where to end a piece: at a paragraph, line or word if one is in its second half. */
function findSplitIndex(text: string, maxLength: number): number {
  for (const boundary of BOUNDARIES) {
    const index = text.slice(0, maxLength + boundary.length).lastIndexOf(boundary);
    if (index >= maxLength / 2) return index;
  }
  const endsInHighSurrogate = /[\uD800-\uDBFF]/.test(text.charAt(maxLength - 1));
  return endsInHighSurrogate ? maxLength - 1 : maxLength;
}

/** Splits `text` into pieces of at most `maxLength`. Only the whitespace between pieces is dropped. */
export function splitText(text: string, maxLength: number): string[] {
  const pieces: string[] = [];
  let remainder = text.trim();
  while (remainder.length > maxLength) {
    const index = findSplitIndex(remainder, maxLength);
    pieces.push(remainder.slice(0, index).trimEnd());
    remainder = remainder.slice(index).trimStart();
  }
  return remainder ? [...pieces, remainder] : pieces;
}

export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, findSplitIndex(text, maxLength - 1)).replace(/[.,;:]$/, '')}…`;
}
