import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';

import { DisplayFormula } from '@/components/formula';
import type { Figure } from '@/types/figure';
import type { MarkdownBlock } from '@/types/topic';

import { Callout } from './Callout';
import { FigureView } from './FigureView';
import { MarkdownView } from './MarkdownView';

const CALLOUTS = {
  example: { icon: PencilLine, title: 'Worked example', tone: 'accent' },
  mistake: { icon: TriangleAlert, title: 'Common mistake', tone: 'wrong' },
} as const;

interface Props {
  block: MarkdownBlock;
  figures: Figure[];
  nested?: boolean;
}

function Block({ block, figures, nested }: Props) {
  switch (block.type) {
    case 'markdown':
      return <MarkdownView text={block.text} />;
    case 'formula':
      return <DisplayFormula latex={block.latex} />;
    case 'figure': {
      const figure = figures.find(({ id }) => id === block.figureId);
      return figure && <FigureView figure={figure} caption={block.caption} framed={!nested} />;
    }
    case 'callout':
      return (
        <Callout {...CALLOUTS[block.kind]}>
          {block.blocks.map((inner, index) => (
            <Block key={index} block={inner} figures={figures} nested />
          ))}
        </Callout>
      );
  }
}

export const ExplanationBlock = memo(Block);
