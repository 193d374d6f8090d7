import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {XMLValidator} from 'fast-xml-parser';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function readXml(path: string): string {
  const xml = readText(path);
  const verdict = XMLValidator.validate(xml);
  assert(verdict === true, `${path}: ${JSON.stringify(verdict)}`);
  return xml;
}

export function pathsUnder(folder: string, pattern: RegExp): string[] {
  return readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .map(path => join(folder, path))
    .filter(path => pattern.test(path));
}

/** The first group of every match. */
export function captures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, group = '']) => group);
}

export function assertNone(faults: readonly string[], what: string): void {
  assert(faults.length === 0, `${what}: ${faults.join(', ')}`);
}

export function run(program: string, ...args: string[]): string {
  return execFileSync(program, args, {encoding: 'utf8', stdio: 'pipe'});
}

export function reactNative(...args: string[]): string {
  return run(process.execPath, 'node_modules/react-native/cli.js', ...args);
}
