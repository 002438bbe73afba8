import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {requireProgram} from '../../scripts/processes';

/** Flite's 16 kHz US English voices. The engine follows `rms` best. */
export type SpeechVoice = 'rms' | 'slt' | 'awb' | 'kal16';

/** Writes `text`, spoken by Flite, to `wavPath` as 16 kHz mono 16-bit PCM. */
export async function synthesizeSpeech(
  text: string,
  wavPath: string,
  voice: SpeechVoice = 'rms',
): Promise<void> {
  const flitePath = requireProgram('Flite', ['flite']);
  await promisify(execFile)(flitePath, ['-voice', voice, '-t', text, '-o', wavPath]);
}
