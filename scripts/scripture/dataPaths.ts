import path from 'node:path';
import {ROOT_DIRECTORY} from '../paths';

const BIBLE_DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'data', 'bible');
export const BIBLE_TEXT_PATH = path.join(BIBLE_DATA_DIRECTORY, 'worldEnglishBible.tsv');
export const NAVES_TOPICS_PATH = path.join(BIBLE_DATA_DIRECTORY, 'navesTopics.tsv');
export const MODERN_TOPICS_PATH = path.join(BIBLE_DATA_DIRECTORY, 'modernTopics.tsv');
export const MODERN_WORDS_PATH = path.join(BIBLE_DATA_DIRECTORY, 'modernWords.tsv');
export const WELL_KNOWN_PASSAGES_PATH = path.join(BIBLE_DATA_DIRECTORY, 'wellKnownPassages.txt');
export const RELATED_WORDS_PATH = path.join(BIBLE_DATA_DIRECTORY, 'relatedWords.tsv');
