import { findTopicFolders } from '../source';
import type { Problem } from '../source/model';
import { sharesOf, verifyFolders } from './library';

const print = (kind: string, problems: Problem[]) =>
  problems.forEach(({ file, line, message }) =>
    console.log(`${file}:${line}: ${kind}: ${message}`)
  );

const ids = process.argv.slice(2);
const library = findTopicFolders();
const unknown = ids.filter((id) => !library.has(id));
if (unknown.length > 0) {
  console.error(`No topic has the id ${unknown.join(' or ')}.`);
  process.exit(1);
}

const folders = ids.length > 0 ? ids.map((id) => library.get(id)!) : [...library.values()];
const { errors, notes, counts } = verifyFolders(folders);
const shares = sharesOf(counts);
print('note', notes);
print('error', errors);
console.log(
  `Topics: ${folders.length}. Worked links: ${counts.workedLinks}. Errors: ${errors.length}.`
);
shares.forEach(({ line }) => console.log(line));

const missesThreshold = ids.length === 0 && shares.some(({ isMet }) => !isMet);
if (errors.length > 0 || missesThreshold) process.exitCode = 1;
