import {defineSuggestVerses} from './suggestVerses';

// The build writes the index beside the bundle.
export const suggestVerses = defineSuggestVerses(__dirname);
