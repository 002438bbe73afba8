import {z} from 'zod';

/** Composes accents, collapses whitespace and trims, for single-line text. */
export function normalizeLine(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Converts line endings to LF and trims, for multi-line text. */
export function normalizeParagraphs(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

function createTextSchema(
  normalizeText: (text: string) => string,
  maxLength: number,
  requiredMessage?: string,
): z.ZodString {
  const schema = z
    .string()
    .overwrite(normalizeText)
    .refine(
      (text) => text.length <= maxLength,
      `Keep this to ${maxLength.toLocaleString('en-US')} characters or fewer.`,
    );
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

/** Empty text is valid unless `requiredMessage` is given. */
export function createLineSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  return createTextSchema(normalizeLine, maxLength, requiredMessage);
}

/** Empty text is valid unless `requiredMessage` is given. */
export function createParagraphsSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  return createTextSchema(normalizeParagraphs, maxLength, requiredMessage);
}
