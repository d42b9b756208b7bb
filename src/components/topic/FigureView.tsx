import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { drawFormula, RichText, useFormulaSource } from '@/components/formula';
import { Card, useColumnWidth } from '@/components/shared';
import { SPACE, themedStyles, useCurrentTheme } from '@/theme';
import type { Figure, FigurePanel } from '@/types/figure';

/** Panels are drawn to fit this width, and grow with the column up to a limit. */
const DRAWN_WIDTH = 256;
const LARGEST_ZOOM = 1.25;
const DASHES = [4, 4];

function Panel({ panel, zoom }: { panel: FigurePanel; zoom: number }) {
  const tones = useCurrentTheme().colors.figure;
  const source = useFormulaSource();
  const { width, height, shapes, labels } = panel;
  return (
    <Svg
      width={Math.floor(width * zoom)}
      height={Math.ceil(height * zoom)}
      viewBox={`0 0 ${width} ${height}`}
    >
      {shapes.map((shape, index) => (
        <Path
          key={index}
          d={shape.path}
          fill={shape.fill ? tones[shape.fill] : 'none'}
          fillOpacity={shape.fillOpacity}
          stroke={shape.stroke && tones[shape.stroke]}
          strokeWidth={shape.strokeWidth}
          strokeDasharray={shape.dashed ? DASHES : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {labels.map(({ latex, x, y, size, tone }, index) => {
        const { lines, scale } = drawFormula(source, { latex, em: size });
        const transform = `matrix(${scale} 0 0 ${scale} ${x} ${y})`;
        return <Path key={index} d={lines[0]?.path} fill={tones[tone]} transform={transform} />;
      })}
    </Svg>
  );
}

function Panels({ figure }: { figure: Figure }) {
  const { textScale } = useCurrentTheme();
  const zoom = Math.min(useColumnWidth() / DRAWN_WIDTH, LARGEST_ZOOM * textScale);
  return (
    <View
      testID="figure"
      role="img"
      accessible
      aria-label={figure.description}
      style={useStyles().panels}
    >
      {figure.panels.map((panel, index) => (
        <Panel key={index} panel={panel} zoom={zoom} />
      ))}
    </View>
  );
}

interface Props {
  figure: Figure;
  caption: string;
  /** False inside a callout, which is a card already. */
  framed: boolean;
}

export function FigureView({ figure, caption, framed }: Props) {
  const Frame = framed ? Card : View;
  return (
    <Frame style={useStyles().frame}>
      <Panels figure={figure} />
      <RichText text={caption} variant="small" tone="secondary" centred />
    </Frame>
  );
}

const useStyles = themedStyles(() => ({
  frame: { gap: SPACE.sm },
  panels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-evenly',
    columnGap: SPACE.xs,
    rowGap: SPACE.md,
  },
}));
