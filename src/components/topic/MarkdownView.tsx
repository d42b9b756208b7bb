import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, {
  AstRenderer,
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';

import { RichText } from '@/components/formula';
import { Narrower, ThemedText } from '@/components/shared';
import { SPACE, useCurrentTheme } from '@/theme';

import { DataTable } from './DataTable';

// Markdown finds the blocks only. Its inline rules would eat LaTeX's backslashes and underscores,
// so each block's text reaches RichText as it was written.
const blockReader = MarkdownIt('zero').enable(['heading', 'list', 'table']);

function textOf(node: ASTNode): string {
  return node.type === 'text' ? node.content : node.children.map(textOf).join('');
}

function ListItem({ marker, text }: { marker: string; text: string }) {
  const indent = 1.6 * useCurrentTheme().text.body.fontSize;
  return (
    <View role="listitem" style={styles.item}>
      <ThemedText tone="accent" aria-hidden style={{ width: indent }}>
        {marker}
      </ThemedText>
      <View style={styles.itemText}>
        <Narrower by={indent}>
          <RichText text={text} />
        </Narrower>
      </View>
    </View>
  );
}

function list(node: ASTNode, markerOf: (index: number) => string): ReactNode {
  return (
    <View key={node.key} role="list" style={styles.list}>
      {node.children.map((item, index) => (
        <ListItem key={item.key} marker={markerOf(index)} text={textOf(item)} />
      ))}
    </View>
  );
}

function heading(node: ASTNode, level: 2 | 3): ReactNode {
  return (
    <View key={node.key} role="heading" aria-level={level} accessible style={styles.heading}>
      <RichText text={textOf(node)} variant={level === 2 ? 'heading' : 'strong'} />
    </View>
  );
}

const DRAWN_BY_PARENT = ['text', 'textgroup', 'list_item', 'thead', 'tbody', 'tr', 'th', 'td'];

const rules: RenderRules = {
  ...Object.fromEntries(DRAWN_BY_PARENT.map((type) => [type, () => null])),
  body: (_node, children) => children,
  paragraph: (node) => <RichText key={node.key} text={textOf(node)} />,
  heading2: (node) => heading(node, 2),
  heading3: (node) => heading(node, 3),
  bullet_list: (node) => list(node, () => '•'),
  ordered_list: (node) => list(node, (index) => `${Number(node.attributes.start ?? 1) + index}.`),
  table: (node) => {
    const rows = node.children.flatMap((part) => part.children);
    return <DataTable key={node.key} rows={rows.map((row) => row.children.map(textOf))} />;
  },
};

const renderer = new AstRenderer(rules, {});

export function MarkdownView({ text }: { text: string }) {
  return (
    <Markdown markdownit={blockReader} renderer={renderer}>
      {text}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.sm, marginBottom: -SPACE.sm },
  list: { gap: SPACE.sm },
  item: { flexDirection: 'row', alignItems: 'baseline' },
  itemText: { flex: 1 },
});
