import path from 'node:path';

export interface EngineFiles {
  directory: string;
  loader: string;
  program: string;
  libraryDirectory: string;
  licenseDirectory: string;
  acousticModelDirectory: string;
  languageModel: string;
  dictionary: string;
  capitalizedPhrases: string;
}

/** The layout that the build stages and the function reads, under the functions output. */
export function getEngineFiles(outputDirectory: string): EngineFiles {
  const directory = path.join(outputDirectory, 'speech');
  return {
    directory,
    loader: path.join(directory, 'ld.so'),
    program: path.join(directory, 'pocketsphinx_batch'),
    libraryDirectory: path.join(directory, 'libraries'),
    licenseDirectory: path.join(directory, 'licenses'),
    acousticModelDirectory: path.join(directory, 'acousticModel'),
    languageModel: path.join(directory, 'languageModel.lm.bin'),
    dictionary: path.join(directory, 'dictionary.dict'),
    capitalizedPhrases: path.join(directory, 'capitalizedPhrases.json'),
  };
}
