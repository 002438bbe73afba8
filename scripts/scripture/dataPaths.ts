import path from 'node:path';
import {ROOT_DIRECTORY} from '../paths';

export const BIBLE_DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'data', 'bible');
export const BIBLE_TEXT_PATH = path.join(BIBLE_DATA_DIRECTORY, 'worldEnglishBible.tsv');
