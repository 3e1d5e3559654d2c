import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const PLATFORMS = ['android', 'ios'];

export const resolvePath = (...segments) => path.resolve(PROJECT_DIRECTORY, ...segments);
export const readText = (...segments) => readFileSync(resolvePath(...segments), 'utf8');
export const readJson = (...segments) => JSON.parse(readText(...segments));

/** Resolves to the standard output, and rejects if the exit status is not 0. */
export async function runCommand(command, commandArguments) {
  const options = { cwd: PROJECT_DIRECTORY, maxBuffer: 64 * 1024 * 1024 };
  return (await promisify(execFile)(command, commandArguments, options)).stdout;
}

export function runReactNativeScript(script, scriptArguments) {
  return runCommand(process.execPath, [`node_modules/react-native/${script}`, ...scriptArguments]);
}

/** The directory is deleted after the calling file's checks. */
export function createOutputDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'daymark-native-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}
