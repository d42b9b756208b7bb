import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

import { measureLetters } from '../compile/typeface';

const OUTPUT_FOLDER = 'assets/content';

/** An unchanged file is left alone, so that a running Metro does not reload the app. */
function writeIfChanged(name: string, text: string): void {
  const file = path.join(OUTPUT_FOLDER, name);
  if (!existsSync(file) || readFileSync(file, 'utf8') !== text) writeFileAtomic.sync(file, text);
}

export function writeOutput(output: { documents: string; catalogue: string }): void {
  mkdirSync(OUTPUT_FOLDER, { recursive: true });
  writeIfChanged('letter-widths.json', JSON.stringify(measureLetters()));
  // The catalogue goes last: its digest must never announce documents that are not there yet.
  writeIfChanged('documents.json', output.documents);
  writeIfChanged('catalogue.json', output.catalogue);
}
