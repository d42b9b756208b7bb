import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import type { Calculator } from '@/types/calculator';
import { CATEGORIES, CATEGORY_SLUGS } from '@/types/topic';

import { readCalculator } from './calculator';
import { readDetails } from './details';
import { readExplanation } from './explanation';
import { Findings } from './findings';
import { type Line, readLines } from './lines';
import type { Place, Problem, TopicSource } from './model';
import { readPractice } from './practice';
import { readQuestions } from './quiz';
import { readSummary } from './summary';

const TEXT_FILES = ['topic.md', 'summary.md', 'practice.md', 'quiz.md', 'calculator.md'];

function subfolders(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !entry.name.startsWith('.'))
    .map((entry) => path.join(folder, entry.name))
    .sort();
}

/** Every `<root>/<category>/<id>`, even where two share an id. */
export function listTopicFolders(root: string): string[] {
  return subfolders(root).flatMap(subfolders);
}

/** Each topic's folder, by id. */
export function findTopicFolders(root = 'content'): Map<string, string> {
  return new Map(listTopicFolders(root).map((folder) => [path.basename(folder), folder]));
}

function readCalculatorFile(id: string, file: string, findings: Findings): Calculator | null {
  const lines = existsSync(file) && readLines(file, findings);
  if (!lines) return null;
  const entries = lines.map(({ text }) => text.replace(/^\w+:/, (key) => key.toLowerCase()));
  const { calculator, problems } = readCalculator(id, file, entries.join('\n'));
  findings.problems.push(...problems);
  if (!calculator) return null;
  const placeHolding = (text: string) => ({
    file,
    line: lines.find((line) => line.text.includes(text))?.line ?? 1,
  });
  findings.addFormula(placeHolding(calculator.latex), calculator.latex, true);
  for (const text of [calculator.resultLabel, ...calculator.fields.map(({ label }) => label)]) {
    findings.prose.push({ ...placeHolding(text), text });
  }
  return calculator;
}

function readCategory(folder: string, findings: Findings) {
  const slug = path.basename(path.dirname(folder));
  const category = CATEGORIES.find((name) => CATEGORY_SLUGS[name] === slug);
  const place = { file: path.join(folder, 'topic.md'), line: 1 };
  if (!category) {
    const slugs = Object.values(CATEGORY_SLUGS).join(', ');
    findings.report(place, `"${slug}" is not a category. The categories are ${slugs}.`);
  }
  if (!/^[a-z0-9]+(-[a-z0-9]+)*$/.test(path.basename(folder))) {
    findings.report(place, "The folder's name is the id: use small letters, digits and hyphens.");
  }
  return category;
}

function checkFileNames(folder: string, findings: Findings): void {
  for (const name of readdirSync(folder)) {
    if (/^[^.].*\.(md|txt)$/i.test(name) && !TEXT_FILES.includes(name)) {
      const place = { file: path.join(folder, name), line: 1 };
      findings.report(place, `Unknown file. A topic's text files are ${TEXT_FILES.join(', ')}.`);
    }
  }
}

/**
 * Reads one topic's text files. The source is null only when its details cannot be read;
 * otherwise it holds what could be, and is fit to publish if there are no problems.
 */
export function readTopic(folder: string): { source: TopicSource | null; problems: Problem[] } {
  const findings = new Findings();
  const id = path.basename(folder);
  const read = <Result>(name: string, parse: (lines: Line[], start: Place) => Result) => {
    const file = path.join(folder, name);
    const lines = readLines(file, findings);
    return lines && parse(lines, { file, line: 1 });
  };

  const category = readCategory(folder, findings);
  checkFileNames(folder, findings);
  const topic = read('topic.md', (lines, start) => {
    const { details, body } = readDetails(lines, start, findings);
    const explanation = readExplanation(body, start, findings);
    return details && { ...details, ...explanation };
  });
  const summary = read('summary.md', (lines, start) => readSummary(lines, start, findings));
  const calculator = readCalculatorFile(id, path.join(folder, 'calculator.md'), findings);
  const practice = read('practice.md', (lines, start) => readPractice(id, lines, start, findings));
  const questions = read('quiz.md', (lines, start) => readQuestions(id, lines, start, findings));

  const { problems, formulas, prose, figureUses } = findings;
  if (!topic || !category) return { source: null, problems };
  const { title, level, tier, order, ...rest } = topic;
  const source: TopicSource = {
    folder,
    listing: { id, title, category, level, tier, order },
    ...rest,
    summary: summary ?? [],
    calculator,
    ...(practice ?? { examples: [], tips: [], terms: [] }),
    quiz: { id, topicId: id, questions: questions ?? [] },
    formulas,
    prose,
    figureUses,
  };
  return { source, problems };
}
