import path from 'node:path';

import { findTopicFolders, readTopic } from '../../content/source';
import { scratchProject, topicFiles } from './support/topicFiles';

const project = scratchProject();
const read = (files) => readTopic(project.write('content/algebra/squares', files));
const reports = (files) =>
  read(files).problems.map(
    ({ file, line, message }) => `${path.basename(file)}:${line}: ${message}`
  );

describe('a sound topic', () => {
  test('is found by its id and read with stable ids for its parts', () => {
    const { source, problems } = read(topicFiles());
    expect(problems).toEqual([]);
    expect([...findTopicFolders(path.join(project.root, 'content'))]).toEqual([
      ['squares', source.folder],
    ]);
    expect(source.listing).toEqual({
      id: 'squares',
      title: 'Café squares',
      category: 'Algebra',
      level: 'basic',
      tier: 'free',
      order: 1,
    });
    expect(source.summary[0]).toMatchObject({
      id: 'eulers-rule-1',
      latex: 'a_1',
      text: 'Here $a$ is a side.',
      directives: [{ name: 'check', argument: 'identity', line: 7 }],
    });
    expect(source.examples[1].id).toBe('squares/example-2');
    expect(source.examples[1].steps.slice(0, 2)).toEqual([
      { text: 'Square.', latex: 'p = 2^2' },
      { text: 'Add.', latex: null },
    ]);
    expect(source.tips.map(({ id }) => id)).toEqual(['squares/tip-1', 'squares/tip-2']);
    expect(source.quiz.questions[11]).toMatchObject({
      id: 'squares/question-12',
      prompt: 'Find $q$.',
      choices: ['$1$', '$2$', '$3$', 'four'],
      correctIndex: 1,
      explanation: 'It doubles.',
    });
    expect(source.wordCount).toBe(309);
  });

  test('has one block for each heading, paragraph, list, table, formula and figure', () => {
    const body = '## Why\nOne\ntwo.\n$$x$$\n* a\n* b\n\n|p|q|\n|-|-|\n|$1$||\n![See $y$.](main)';
    expect(read(topicFiles({ body })).source.explanation.slice(0, 6)).toEqual([
      { type: 'markdown', text: '## Why' },
      { type: 'markdown', text: 'One two.' },
      { type: 'formula', latex: 'x' },
      { type: 'markdown', text: '- a\n- b' },
      { type: 'markdown', text: '| p | q |\n| - | - |\n| $1$ |  |' },
      { type: 'figure', figureId: 'main', caption: 'See $y$.' },
    ]);
  });

  test('marks the formulas in wrong choices, and no others', () => {
    const { formulas } = read(topicFiles()).source;
    const marked = formulas.filter(({ inWrongChoice }) => inWrongChoice).map(({ latex }) => latex);
    expect(new Set(marked)).toEqual(new Set(['1', '3']));
  });

  test.each([
    ['a byte order mark', (text) => `\ufeff${text}`],
    ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['trailing spaces', (text) => text.replaceAll('\n', '  \n')],
    ['tabs', (text) => text.replaceAll(' ', '\t')],
    ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
    ['decomposed accents', (text) => text.normalize('NFD')],
    [
      'capitals in keys',
      (text) => text.replace(/^(\w+:|## \w+|::: \w+|@\w+|- \[x)/gm, (key) => key.toUpperCase()),
    ],
    ['no last newline', (text) => text.trimEnd()],
  ])('reads the same with %s', (_, resave) => {
    const files = Object.entries(topicFiles()).map(([name, text]) => [name, resave(text)]);
    expect(read(Object.fromEntries(files))).toEqual(read(topicFiles()));
  });
});

describe('text that the app would misread', () => {
  test.each([
    ['- a\n  - b', 12, 'one level'],
    ['- > a', 11, 'one level'],
    ['1. a\n3. b', 12, 'Start this item with "2."'],
    ['- a\n$$x$$', 12, 'A list item is one line'],
    ['- a $$x$$', 11, 'alone on one line'],
    ['> A saying', 11, 'cannot hold a quote'],
    ['Run `this`', 11, 'no code'],
    ['So *very* big', 11, 'no italics'],
    ['A<br>break', 11, 'HTML'],
    ['Fine $x$ here,\nbut $y is open', 12, 'A $ has no partner'],
    ['Some **bold', 11, 'A ** has no partner'],
    ['Take \\pi away', 11, '"\\pi" is raw LaTeX'],
    ['Take x^2 away', 11, 'maths or italics in plain text'],
    ['See [this](https://example.com)', 11, 'is not a link'],
    ['| a |\n| - |\n| $|x|$ |', 13, '\\lvert'],
    ['| a |\n| - |\n| 1 | 2 |', 13, 'has 2 cells'],
    ['::: hint\nA\n:::', 11, 'not "hint"'],
    ['::: example\nA', 11, 'needs a closing'],
    ['@check identity', 11, 'cannot hold a directive'],
  ])('%j is refused at line %i', (body, line, cause) => {
    expect(read(topicFiles({ body })).problems).toEqual([
      expect.objectContaining({ line, message: expect.stringContaining(cause) }),
    ]);
  });
});

describe('a topic that breaks the format', () => {
  test.each([
    ['topic.md', 'tier: free', 'tier: free\ncolour: red', 'topic.md:5: Unknown key "colour"'],
    ['topic.md', 'order: 1', 'order: first', 'topic.md:5: order: Expected a whole number'],
    ['topic.md', 'level: basic\n', '', 'topic.md:1: "level" is missing'],
    ['topic.md', 'Café', '$x$', 'topic.md:2: This is plain text'],
    ['topic.md', 'squares '.repeat(10), '', 'has 299 words'],
    ['topic.md', 'Doubling', 'word '.repeat(293), 'has 601 words'],
    ['topic.md', '::: mistake', '::: example', 'needs a "::: mistake"'],
    ['summary.md', /## formula: Euler's rule 4[^]*/, '', 'has 3 cards'],
    ['summary.md', 'rule 2', 'rule 1', 'summary.md:9: This heading gives the same id'],
    ['summary.md', '@check', '@chekc', 'summary.md:7: Unknown directive "@chekc"'],
    ['summary.md', 'a side.', 'a side.\n$$b$$', 'summary.md:6: A card has at most one'],
    ['summary.md', 'a side.', 'a side.\n![A](main)', 'summary.md:6: A figure cannot go here'],
    ['practice.md', '3. Stop.', '', 'practice.md:1: This example has 2 steps'],
    ['practice.md', '## trick', '## curiosity', 'needs a "## trick"'],
    ['quiz.md', /## question: 12[^]*/, '', 'has 11 questions'],
    ['quiz.md', 'question: 2', 'question: 1', 'same id'],
    ['quiz.md', '- [ ] four\n', '', 'quiz.md:1: This question has 3 choices'],
    ['quiz.md', '- [ ] four', '- [x] four', 'exactly one choice'],
    ['quiz.md', 'four', '$ 3 $', 'quiz.md:8: This choice repeats another'],
    ['quiz.md', 'four', 'All of the above', 'quiz.md:8: Choices are shuffled'],
    ['quiz.md', 'It doubles.', 'So option B.', 'quiz.md:10: Choices are shuffled'],
    ['quiz.md', 'It doubles.', '', 'needs an explanation'],
  ])('in %s, changing %s is reported with its cause', (name, before, after, report) => {
    const files = topicFiles();
    expect(reports({ ...files, [name]: files[name].replace(before, () => after) })).toEqual([
      expect.stringContaining(report),
    ]);
  });

  test('has all of its unreadable files reported at once', () => {
    const { 'quiz.md': quiz, ...files } = topicFiles();
    expect(
      reports({
        ...files,
        'quizz.md': quiz,
        'topic.md': Buffer.from(files['topic.md'], 'latin1'),
        'summary.md': Buffer.from(files['summary.md'], 'utf16le'),
        'practice.md': 'a'.repeat(100_001),
      })
    ).toEqual([
      expect.stringContaining('quizz.md:1: Unknown file'),
      'topic.md:1: Save this file as UTF-8 text.',
      'summary.md:1: Save this file as UTF-8 text.',
      'practice.md:1: This file is over the limit of 100 KB.',
      'quiz.md:1: This file is missing.',
    ]);
  });
});
