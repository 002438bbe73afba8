import {execFileSync} from 'node:child_process';
import {copyFile, cp, realpath} from 'node:fs/promises';
import path from 'node:path';
import type {EngineFiles} from '../../functions/src/recording/speech/engineFiles';
import {STOCK_LANGUAGE_MODEL_PATH} from './speechPaths';

export interface EngineBinaries {
  programPath: string;
  loaderPath: string;
  libraryPaths: string[];
}

/** Debian's copyright files refer to the license texts here. */
const COMMON_LICENSE_DIRECTORY = '/usr/share/common-licenses';

export function findEngineBinaries(programPath: string): EngineBinaries {
  const lddOutput = execFileSync('ldd', [programPath], {encoding: 'utf8'});
  const paths: string[] = lddOutput.match(/\/\S+/g) ?? [];
  const loaderPath = paths.find((filePath) => path.basename(filePath).startsWith('ld-'));
  if (!loaderPath) throw new Error(`ldd lists no dynamic loader for ${programPath}`);
  return {
    programPath,
    loaderPath,
    libraryPaths: paths.filter((filePath) => filePath !== loaderPath),
  };
}

async function findOwningPackage(filePath: string): Promise<string> {
  // dpkg may know the file under /lib or /usr/lib, so the pattern holds only the end of the path.
  const pattern = `*/${(await realpath(filePath)).split(path.sep).slice(-2).join(path.sep)}`;
  const searchOutput = execFileSync('dpkg-query', ['--search', pattern], {encoding: 'utf8'});
  return searchOutput.slice(0, searchOutput.indexOf(':'));
}

async function copyLicenses(filePaths: string[], licenseDirectory: string): Promise<void> {
  await cp(COMMON_LICENSE_DIRECTORY, licenseDirectory, {recursive: true, dereference: true});
  for (const filePath of filePaths) {
    const packageName = await findOwningPackage(filePath);
    await copyFile(
      path.join('/usr/share/doc', packageName, 'copyright'),
      path.join(licenseDirectory, `${packageName}.copyright`),
    );
  }
}

/** Copies the program, all that it links to, and the licenses of those and of the model. */
export async function copyEngineBinaries(
  {programPath, loaderPath, libraryPaths}: EngineBinaries,
  files: EngineFiles,
): Promise<void> {
  await cp(programPath, files.program, {dereference: true});
  await cp(loaderPath, files.loader, {dereference: true});
  for (const libraryPath of libraryPaths) {
    const targetPath = path.join(files.libraryDirectory, path.basename(libraryPath));
    await cp(libraryPath, targetPath, {dereference: true});
  }
  await copyLicenses(
    [programPath, STOCK_LANGUAGE_MODEL_PATH, ...libraryPaths],
    files.licenseDirectory,
  );
}
