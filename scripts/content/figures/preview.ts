import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Resvg } from '@resvg/resvg-js';
import type { Figure } from '@/types/figure';
import { loadFigures } from '.';
import { previewSvg } from './previewSvg';

const OUTPUT_FOLDER = path.join('.cache', 'figures');
const TOPICS_PER_SHEET = 4;

function fail(message: string) {
  console.error(message);
  process.exitCode = 1;
}

/** The figures of one topic, each named with the topic's id. */
async function topicFigures(id: string): Promise<Figure[]> {
  const folders = readdirSync('content').map((category) => path.join('content', category, id));
  const folder = folders.find((candidate) => existsSync(path.join(candidate, 'figures.ts')));
  if (!folder) {
    fail(`No topic "${id}" has a figures.ts.`);
    return [];
  }
  const { figures, problems } = await loadFigures(folder);
  for (const { file, line, message } of problems) fail(`${file}:${line}: ${message}`);
  return figures.map((figure) => ({ ...figure, id: `${id}: ${figure.id}` }));
}

function writeImage(name: string, topics: Figure[][]) {
  const file = path.resolve(OUTPUT_FOLDER, `${name}.png`);
  const image = new Resvg(previewSvg(topics), {
    fitTo: { mode: 'zoom', value: 2 },
    font: { loadSystemFonts: false },
  });
  mkdirSync(OUTPUT_FOLDER, { recursive: true });
  writeFileSync(file, image.render().asPng());
  console.log(file);
}

async function preview() {
  const { values, positionals } = parseArgs({
    options: { sheet: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) return fail('Usage: npm run figures -- [--sheet] <topic id>...');
  const topics: { id: string; figures: Figure[] }[] = [];
  for (const id of positionals) {
    const figures = await topicFigures(id);
    if (figures.length > 0) topics.push({ id, figures });
  }
  while (topics.length > 0) {
    const batch = topics.splice(0, values.sheet ? TOPICS_PER_SHEET : 1);
    writeImage(
      `${values.sheet ? 'sheet-' : ''}${batch[0]!.id}`,
      batch.map(({ figures }) => figures)
    );
  }
}

preview().catch((error: Error) => fail(error.message));
