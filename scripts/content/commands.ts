import path from 'node:path';

import { compileTopics } from './compile';
import type { CompiledTopic } from './compile/model';
import { checkAcrossTopics } from './library/checks';
import { buildDocuments, type SoundTopic } from './library/documents';
import { writeOutput } from './library/output';
import { checkPublishedIds, readPublishedIds } from './library/publishedIds';
import { listTopicFolders, readTopic } from './source';
import type { Problem } from './source/model';
import { plural, printProblems, showProgress } from './terminal';

const ROOT = 'content';

const idOf = (folder: string) => path.basename(folder);
const isSound = (topic: CompiledTopic): topic is SoundTopic =>
  topic.source !== null && topic.problems.length === 0;

function findLibraryProblems(
  folders: string[],
  topics: Pick<CompiledTopic, 'source'>[]
): Problem[] {
  const { ids, problems } = readPublishedIds(ROOT);
  const sources = topics.flatMap(({ source }) => source ?? []);
  return [...problems, ...checkPublishedIds(ids, folders), ...checkAcrossTopics(sources, ids)];
}

function describeTopic({ folder, source, figures }: CompiledTopic): string {
  if (!source) return `${idOf(folder)}: cannot be read`;
  const counts = [
    plural(source.wordCount, 'word'),
    plural(source.summary.length, 'card'),
    plural(figures.length, 'figure'),
    plural(source.examples.length, 'example'),
    plural(source.tips.length, 'tip'),
    plural(source.terms.length, 'term'),
    plural(source.quiz.questions.length, 'question'),
  ];
  return `${idOf(folder)}: ${counts.join(', ')}`;
}

/** Checks some topics, alone and against the others. Resolves to whether they are sound. */
export async function checkTopics(ids: string[]): Promise<boolean> {
  const folders = listTopicFolders(ROOT);
  const unknown = ids.filter((id) => !folders.some((folder) => idOf(folder) === id));
  for (const id of unknown) console.error(`There is no folder ${ROOT}/<category>/${id}.`);

  const chosen = folders.filter((folder) => ids.includes(idOf(folder)));
  const topics = await compileTopics(chosen, showProgress);
  const others = folders.filter((folder) => !chosen.includes(folder)).map(readTopic);
  const problems = [
    ...topics.flatMap((topic) => topic.problems),
    ...findLibraryProblems(folders, [...topics, ...others]).filter(({ file }) =>
      chosen.includes(path.dirname(file))
    ),
  ];
  for (const topic of topics) console.log(describeTopic(topic));
  printProblems(problems);
  console.log(`${plural(problems.length + unknown.length, 'problem')}.`);
  return problems.length + unknown.length === 0;
}

/** Builds the app's content. A draft leaves out unsound topics; otherwise any problem stops it. */
export async function buildLibrary({ draft }: { draft: boolean }): Promise<boolean> {
  const folders = listTopicFolders(ROOT);
  const topics = await compileTopics(folders, showProgress);
  const problems = [
    ...topics.flatMap((topic) => topic.problems),
    ...findLibraryProblems(folders, topics),
  ];
  if (problems.length > 0 && !draft) {
    printProblems(problems);
    console.error(`${plural(problems.length, 'problem')}. Nothing was written.`);
    return false;
  }

  const sound = topics.filter(isSound);
  const output = buildDocuments(sound);
  writeOutput(output);
  const leftOut = topics.filter((topic) => !isSound(topic)).map(({ folder }) => idOf(folder));
  if (leftOut.length > 0) console.log(`Left out: ${leftOut.join(' ')}`);
  if (problems.length > 0) {
    console.log(
      `This is a draft. Build without --draft to see its ${plural(problems.length, 'problem')}.`
    );
  }
  console.log(
    `Built ${plural(sound.length, 'topic')}, ${plural(output.formulaCount, 'distinct formula')} and ${plural(output.termCount, 'term')}.`
  );
  return true;
}
