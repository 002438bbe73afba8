import {build} from 'esbuild';
import path from 'node:path';
import functionsManifest from '../functions/package.json';
import {buildVerseIndex} from './scripture/buildVerseIndex';
import {stageSpeechEngine} from './speech/stageSpeechEngine';

/**
 * Bundles `entryPoint` into `outputDirectory` beside the data that the functions read at run time.
 * The dependencies in functions/package.json stay external, because Cloud Build installs them.
 */
export async function buildFunctions(
  entryPoint: string,
  outputDirectory: string,
): Promise<{hasSpeechEngine: boolean}> {
  await build({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(functionsManifest.dependencies),
  });
  await buildVerseIndex(outputDirectory);
  return {hasSpeechEngine: await stageSpeechEngine(outputDirectory)};
}
