import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {requireProgram} from '../../scripts/processes';

/** Of Flite's 16 kHz US English voices, the engine recognizes this one best. */
const VOICE = 'rms';

/** Writes `text`, spoken by Flite, to `wavPath` as 16 kHz mono 16-bit PCM. */
export async function synthesizeSpeech(text: string, wavPath: string): Promise<void> {
  const flitePath = requireProgram('Flite', ['flite']);
  await promisify(execFile)(flitePath, ['-voice', VOICE, '-t', text, '-o', wavPath]);
}
