import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync, statSync } from 'node:fs';

import type { Findings } from './findings';
import type { Place } from './model';

const MAX_FILE_BYTES = 100_000;

export interface Line extends Place {
  text: string;
  indented: boolean;
}

/** A file's lines, the same whichever editor saved it, or null if it cannot be read. */
export function readLines(file: string, findings: Findings): Line[] | null {
  const refuse = (message: string) => {
    findings.report({ file, line: 1 }, message);
    return null;
  };
  if (!existsSync(file)) return refuse('This file is missing.');
  if (statSync(file).size > MAX_FILE_BYTES) {
    return refuse(`This file is over the limit of ${MAX_FILE_BYTES / 1000} KB.`);
  }
  const bytes = readFileSync(file);
  if (!isUtf8(bytes) || bytes.includes(0)) return refuse('Save this file as UTF-8 text.');
  return bytes
    .toString()
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .split(/\r\n?|\n/)
    .map((raw, index) => ({
      file,
      line: index + 1,
      text: raw.replace(/\s+/g, ' ').trim(),
      indented: /^\s/.test(raw),
    }));
}

/** Cuts lines into those before the first opener, and a group for each opener. */
export function splitAt(lines: Line[], opener: RegExp) {
  const before: Line[] = [];
  const groups: { head: Line; body: Line[] }[] = [];
  for (const line of lines) {
    if (opener.test(line.text)) groups.push({ head: line, body: [] });
    else (groups.at(-1)?.body ?? before).push(line);
  }
  return { before, groups };
}
