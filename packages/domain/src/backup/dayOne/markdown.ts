import {normalizeParagraphs} from '../../text/textSchemas';

// An entry's body is plain text. Lists and quotes read well as they are, so only the marks that
// would read as noise are removed.
const MEDIA_MARKER = /!\[[^[\]\n]*\]\(dayone-moment:[^()\s]*\)/g;
const HEADING_MARK = /^#{1,6}(?:[ \t]+|$)/gm;
const CODE_FENCE = /^```\w*$\n?/gm;
const LINK = /(?<!\\)!?\[([^[\]\n]*)\]\(([a-z][a-z\d+.-]*:[^()\s]+)\)/gi;
const EMPHASIS = /(?<![\\\w*])(\*{1,3}|_{1,3}|==)(?![\s*_=])(.{1,2000}?)(?<![\s\\])\1(?![\w*])/g;
const ESCAPED_PUNCTUATION = /\\([!-/:-@[-`{-~])/g;
// Day One leaves these around attachments, and writes a soft line break as U+2028.
const INVISIBLE_CHARACTER = /[\u200B\uFFFC]/g;
const LINE_SEPARATOR = /[\u2028\u2029]/g;

function removeEmphasis(text: string): string {
  return text.replace(EMPHASIS, (_match, _mark, inner: string) => removeEmphasis(inner));
}

function formatLink(_match: string, label: string, url: string): string {
  const isLabelRedundant = ['', url].includes(label.replace(ESCAPED_PUNCTUATION, '$1'));
  return isLabelRedundant ? url : `${label} (${url})`;
}

export function convertToPlainText(markdown: string): string {
  const text = normalizeParagraphs(markdown)
    .replace(LINE_SEPARATOR, '\n')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(MEDIA_MARKER, '')
    .replace(CODE_FENCE, '')
    .replace(HEADING_MARK, '')
    .replace(LINK, formatLink);
  return removeEmphasis(text)
    .replace(ESCAPED_PUNCTUATION, '$1')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
