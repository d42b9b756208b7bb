import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const repeat = (count, make) => Array.from({ length: count }, (_, at) => make(at + 1)).join('\n');

/** The files of a small, sound topic. `body` opens the explanation, at line 11 of topic.md. */
export function topicFiles({ id = 'squares', order = 1, prerequisites = '', body = '' } = {}) {
  return {
    'topic.md': `---
title: Café squares
level: basic
tier: free
order: ${order}
updatedIn: ${order}
prerequisites: ${prerequisites}
aliases: quadrate; x^2
---

${body}

${`${id} `.repeat(300)}

::: example
The **area** is $s^2$.

$$3^2 = 9$$
:::

::: mistake
Doubling is not squaring.
:::
`,
    'summary.md': repeat(
      4,
      (n) =>
        `## formula: Euler's rule ${n}\n\n$$a_${n}$$\n\nHere $a$ is a side.\n\n@check identity\n`
    ),
    'practice.md': `${repeat(
      2,
      (n) =>
        `## example: Tiles ${n}\n\nFind $p$.\n\n1. Square.\n   $$p = 2^2$$\n2. Add.\n3. Stop.\n`
    )}
## trick

Use $t$.

## curiosity

It is old.

## term: Side of ${id}

An edge, $e$.
`,
    'quiz.md': repeat(
      12,
      (n) =>
        `## question: ${n}\n\nFind $q$.\n\n- [ ] $1$\n- [x] $2$\n- [ ] $3$\n- [ ] four\n\nIt doubles.\n\n@answer 2\n`
    ),
  };
}

/** Gives each test an empty project folder, and a way to write files into it. */
export function scratchProject() {
  const project = {
    root: '',
    write(folder, files) {
      const target = path.join(project.root, folder);
      mkdirSync(target, { recursive: true });
      for (const [name, text] of Object.entries(files))
        writeFileSync(path.join(target, name), text);
      return target;
    },
  };
  beforeEach(() => {
    project.root = mkdtempSync(path.join(tmpdir(), 'content-'));
  });
  afterEach(() => rmSync(project.root, { recursive: true }));
  return project;
}
