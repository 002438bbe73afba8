import {execFileSync} from 'node:child_process';
import {requireProgram} from '../processes';

const MAX_DUMP_BYTES = 128 * 1024 * 1024;

export interface SwordRecord {
  key: string;
  markup: string;
}

/** Dumps an installed SWORD module with its markup: `mod2imp -s` joins words at footnotes. */
export function readSwordModule(moduleName: string): SwordRecord[] {
  const programPath = requireProgram('libsword-utils', ['mod2imp']);
  const dump = execFileSync(programPath, [moduleName], {
    encoding: 'utf8',
    maxBuffer: MAX_DUMP_BYTES,
  });
  return dump
    .split(/^\$\$\$/m)
    .slice(1)
    .map((record) => {
      const [key = '', ...markupLines] = record.split('\n');
      return {key, markup: markupLines.join('\n')};
    });
}
