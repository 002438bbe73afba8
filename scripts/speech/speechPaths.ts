import path from 'node:path';
import {ROOT_DIRECTORY} from '../paths';

export const SPEECH_DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'data', 'speech');

// Installed by the Debian package pocketsphinx-en-us.
const STOCK_MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
export const STOCK_ACOUSTIC_MODEL_DIRECTORY = path.join(STOCK_MODEL_DIRECTORY, 'en-us');
export const STOCK_LANGUAGE_MODEL_PATH = path.join(STOCK_MODEL_DIRECTORY, 'en-us.lm.bin');
export const STOCK_DICTIONARY_PATH = path.join(STOCK_MODEL_DIRECTORY, 'cmudict-en-us.dict');
