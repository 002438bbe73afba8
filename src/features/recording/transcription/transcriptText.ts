import {MAX_BODY_LENGTH} from '@hitherto/domain/entries/limits';

export interface BodyChange {
  body: string;
}

interface TranscriptAddition extends BodyChange {
  /** What was appended, with its leading line breaks. Empty when nothing fit. */
  addedText: string;
  isTruncated: boolean;
}

function getParagraphSeparator(body: string): string {
  if (body.trim() === '' || body.endsWith('\n\n')) return '';
  return body.endsWith('\n') ? '\n' : '\n\n';
}

function truncateAtWord(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const head = text.slice(0, Math.max(0, maxLength + 1));
  return head.slice(0, Math.max(0, head.lastIndexOf(' '), head.lastIndexOf('\n'))).trimEnd();
}

/** Appends as many whole words as fit within MAX_BODY_LENGTH, as a new paragraph. */
export function appendTranscript(body: string, transcript: string): TranscriptAddition {
  const paragraph = getParagraphSeparator(body) + transcript;
  const addedText = truncateAtWord(paragraph, MAX_BODY_LENGTH - body.length);
  return {body: body + addedText, addedText, isTruncated: addedText !== paragraph};
}

/** Removes `addedText` and keeps what was typed around it. Edited text is not found, and stays. */
export function removeTranscript(body: string, addedText: string): BodyChange & {isFound: boolean} {
  const index = body.lastIndexOf(addedText);
  if (index === -1) return {body, isFound: false};
  return {body: body.slice(0, index) + body.slice(index + addedText.length), isFound: true};
}
