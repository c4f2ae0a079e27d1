import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const PROJECT_ROOT = path.resolve(__dirname, '..');

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(PROJECT_ROOT, ...segments);
}

export function readProjectFile(filePath: string): string {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Returns the absolute path of every file under directory, at any depth. */
export function listFiles(directory: string): string[] {
  return readdirSync(resolveProjectPath(directory), { encoding: 'utf8', recursive: true })
    .map(entry => resolveProjectPath(directory, entry))
    .filter(entryPath => statSync(entryPath).isFile());
}

/** Runs an executable from node_modules/.bin and returns its stdout. Throws if it fails. */
export function runPackageCommand(commandName: string, args: string[]): string {
  return execFileSync(resolveProjectPath('node_modules/.bin', commandName), args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
