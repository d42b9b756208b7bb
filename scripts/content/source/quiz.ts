import type { QuizQuestion } from '@/types/practice';

import { readPassage, toChunks } from './chunks';
import { type Findings, placeOf } from './findings';
import { readInline } from './inline';
import type { Line } from './lines';
import type { Directed, Place } from './model';
import { checkUniqueIds, readSections, type Section, takeDirectives } from './sections';

const MIN_QUESTIONS = 12;
const CHOICE_COUNT = 4;
const CHOICE_MARKER = /^[-*] \[([ x]?)\] ?/i;
const POSITION_WORDS = [
  /\b(all|none|both|neither|any) of the (above|below)\b/i,
  /\b(first|second|third|fourth|last|top|bottom) (two |three )?options?\b/i,
  /\b([Oo]ption|[Cc]hoice|[Aa]nswer)s? (\([A-Da-d]\)|[A-D]\b)/,
];

const isChoice = ({ text }: Line) => CHOICE_MARKER.test(text);
const isKey = ({ text }: Line) => CHOICE_MARKER.exec(text)?.[1]?.toLowerCase() === 'x';

function readChoices(lines: Line[], question: Place, findings: Findings): string[] {
  if (lines.length !== CHOICE_COUNT) {
    findings.report(
      question,
      `This question has ${lines.length} choices; it needs ${CHOICE_COUNT}.`
    );
  }
  const keys = lines.filter(isKey).length;
  if (keys !== 1) findings.report(question, `Mark exactly one choice with [x]; this has ${keys}.`);
  const seen = new Set<string>();
  return lines.map((line) => {
    const text = line.text.replace(CHOICE_MARKER, '');
    const printed = text.replaceAll(' ', '');
    if (!text) findings.report(line, 'This choice is empty.');
    else if (seen.has(printed)) findings.report(line, 'This choice repeats another.');
    seen.add(printed);
    return readInline([{ ...line, text }], findings, !isKey(line));
  });
}

function checkPositionWords(lines: Line[], findings: Findings): void {
  for (const line of lines) {
    const words = POSITION_WORDS.map((pattern) => pattern.exec(line.text)?.[0]).find(Boolean);
    if (words) findings.report(line, `Choices are shuffled, so "${words}" means nothing.`);
  }
}

function readQuestion(
  topicId: string,
  { title, body }: Section,
  findings: Findings
): Directed<QuizQuestion> {
  if (!/^[1-9]\d*$/.test(title.text)) {
    findings.report(title, 'A question needs its number, as in "## question: 1".');
  }
  const { directives, rest } = takeDirectives(body, ['answer', 'unchecked'], findings);
  checkPositionWords(rest, findings);
  const first = rest.findIndex(isChoice);
  const start = first < 0 ? rest.length : first;
  const end = first < 0 ? rest.length : rest.findLastIndex(isChoice) + 1;
  const choiceLines = rest.slice(start, end).filter(isChoice);
  const stray = rest.slice(start, end).find((line) => line.text && !isChoice(line));
  if (stray) findings.report(stray, 'A choice is one line that starts with "- [ ]" or "- [x]".');
  const prompt = readPassage(toChunks(rest.slice(0, start)), findings);
  const choices = readChoices(choiceLines, title, findings);
  const explanation = readPassage(toChunks(rest.slice(end)), findings);
  if (!prompt) findings.report(title, 'This question needs a prompt before its choices.');
  if (!explanation) findings.report(title, 'This question needs an explanation after its choices.');
  return {
    ...placeOf(title),
    id: `${topicId}/question-${title.text}`,
    prompt,
    choices,
    correctIndex: choiceLines.findIndex(isKey),
    explanation,
    directives,
  };
}

export function readQuestions(topicId: string, lines: Line[], start: Place, findings: Findings) {
  const questions = readSections(lines, ['question'], findings).map((section) =>
    readQuestion(topicId, section, findings)
  );
  if (questions.length < MIN_QUESTIONS) {
    findings.report(
      start,
      `The quiz has ${questions.length} questions; it needs ${MIN_QUESTIONS} or more.`
    );
  }
  checkUniqueIds(questions, findings);
  return questions;
}
