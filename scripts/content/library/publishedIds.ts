import path from 'node:path';

import { Findings, problemAt } from '../source/findings';
import { readLines } from '../source/lines';
import type { Place, Problem } from '../source/model';

const LIST_NAME = 'published-ids.txt';

export type PublishedIds = Map<string, Place & { withdrawn: boolean }>;

export function readPublishedIds(root: string): { ids: PublishedIds; problems: Problem[] } {
  const findings = new Findings();
  const ids: PublishedIds = new Map();
  for (const line of readLines(path.join(root, LIST_NAME), findings) ?? []) {
    if (!line.text) continue;
    const [, id, withdrawn] = /^([a-z0-9-]+)( withdrawn)?$/.exec(line.text.toLowerCase()) ?? [];
    if (!id)
      findings.report(line, 'Write one id to a line, with nothing after it but "withdrawn".');
    else if (ids.has(id)) findings.report(line, `"${id}" is listed twice.`);
    else ids.set(id, { ...line, withdrawn: Boolean(withdrawn) });
  }
  return { ids, problems: findings.problems };
}

/** Notes and favourites are kept by id, so an id may neither vanish unannounced nor come back. */
export function checkPublishedIds(ids: PublishedIds, folders: string[]): Problem[] {
  const present = new Set(folders.map((folder) => path.basename(folder)));
  const vanished = [...ids]
    .filter(([id, { withdrawn }]) => !withdrawn && !present.has(id))
    .map(([id, place]) =>
      problemAt(place, `"${id}" has no folder. Restore it, or write "withdrawn" after the id.`)
    );
  const unlisted = folders.flatMap((folder) => {
    const id = path.basename(folder);
    const place = { file: path.join(folder, 'topic.md'), line: 1 };
    const entry = ids.get(id);
    if (!entry) return problemAt(place, `Add the new id "${id}" to ${LIST_NAME}.`);
    return entry.withdrawn
      ? problemAt(place, `"${id}" was withdrawn, and ids are never reused.`)
      : [];
  });
  return [...vanished, ...unlisted];
}
