import {z} from 'zod';
import {normalizeLine} from '../text/textSchemas';
import {MAX_TAG_COUNT, MAX_TAG_LENGTH} from './limits';

/** `Healing`, ` HEALING ` and `#healing` are one tag. */
export function normalizeTag(text: string): string {
  return normalizeLine(text.toLowerCase().replace(/^[\s#]+/, ''));
}

export function normalizeTags(tags: string[]): string[] {
  return [...new Set(tags.map(normalizeTag).filter(Boolean))];
}

/** Splits typed or pasted text at commas, line ends and hash signs. */
export function splitTags(text: string): string[] {
  return normalizeTags(text.split(/[,，、\n]|\s#/));
}

export const tagsSchema = z
  .array(z.string())
  .overwrite(normalizeTags)
  .max(MAX_TAG_COUNT, `An entry can have up to ${MAX_TAG_COUNT} tags.`)
  .refine(
    (tags) => tags.every((tag) => tag.length <= MAX_TAG_LENGTH),
    `Keep each tag to ${MAX_TAG_LENGTH} characters or fewer.`,
  );
