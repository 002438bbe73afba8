import {
  MAX_BODY_LENGTH,
  MAX_IMAGE_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../entries/limits';
import {normalizeTags} from '../../entries/tags';
import {normalizeLine} from '../../text/textSchemas';
import {shortenText, splitText} from '../splitText';

interface EntryPart {
  title: string;
  body: string;
  tags: string[];
}

interface UnsplitEntry {
  text: string;
  tags: string[];
  imageCount: number;
}

/** The first line becomes the title. If it is too long for one, it also stays in the body. */
function extractTitle(text: string): {title: string; body: string} {
  const [firstLine = ''] = text.split('\n', 1);
  const title = normalizeLine(firstLine);
  if (title.length > MAX_TITLE_LENGTH) {
    return {title: shortenText(title, MAX_TITLE_LENGTH), body: text};
  }
  return {title: title || 'Untitled', body: text.slice(firstLine.length)};
}

function getPartTitle(title: string, partIndex: number): string {
  const suffix = partIndex === 0 ? '' : ` (part ${partIndex + 1})`;
  return shortenText(title, MAX_TITLE_LENGTH - suffix.length) + suffix;
}

/** Returns as many entries as it takes to hold the text, tags and images within the limits. */
export function splitIntoParts({text, tags: typedTags, imageCount}: UnsplitEntry): EntryPart[] {
  const {title, body} = extractTitle(text);
  const allTags = normalizeTags(typedTags);
  const tags = allTags.filter((tag) => tag.length <= MAX_TAG_LENGTH);
  const longTags = allTags.filter((tag) => tag.length > MAX_TAG_LENGTH);
  const tagLine = longTags.length > 0 ? `\n\nTags: ${longTags.join(', ')}` : '';
  const bodies = splitText(body + tagLine, MAX_BODY_LENGTH);

  const partCount = Math.max(
    1,
    bodies.length,
    Math.ceil(tags.length / MAX_TAG_COUNT),
    Math.ceil(imageCount / MAX_IMAGE_COUNT),
  );
  // While the tags fit one entry, every part has them all, so that a filter finds the whole entry.
  const getTags = (partIndex: number): string[] =>
    tags.length <= MAX_TAG_COUNT
      ? tags
      : tags.slice(partIndex * MAX_TAG_COUNT, (partIndex + 1) * MAX_TAG_COUNT);

  return Array.from({length: partCount}, (_value, partIndex) => ({
    title: getPartTitle(title, partIndex),
    body: bodies[partIndex] ?? '',
    tags: getTags(partIndex),
  }));
}
