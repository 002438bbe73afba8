import path from 'node:path';
import {readWavSamples} from './audioFiles';
import {synthesizeSpeech} from './synthesizeSpeech';
import {createTemporaryDirectory} from './temporaryFiles';

export async function synthesizeSamples(text: string): Promise<Int16Array> {
  const wavPath = path.join(createTemporaryDirectory(), 'speech.wav');
  await synthesizeSpeech(text, wavPath);
  return readWavSamples(wavPath);
}
