import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE, themedStyles } from '@/theme';

import { ColumnWidth } from './columnWidth';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';

interface Props extends HeaderProps {
  /** Stays in view under the header. */
  bar?: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** False where the children scroll themselves or fill the screen. */
  scroll?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, keyboard avoidance and the centred column. */
export function Screen({ bar, footer, scroll = true, children, ...header }: Props) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right - 2 * SPACE.md;
  const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={[styles.page, safeArea, !header.tab && { paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ColumnWidth value={Math.min(width, SIZE.column)}>
          <View style={styles.column}>
            <ScreenHeader {...header} />
            {bar}
          </View>
          {scroll ? <ScrollingColumn>{children}</ScrollingColumn> : children}
          {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
        </ColumnWidth>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The style that centres and pads a list's content, or any view, like the rest of the screen. */
export function useColumnStyle() {
  return useStyles().column;
}

export function ScrollingColumn(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.column, styles.content]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scroller: { flex: 1, outlineOffset: -2 },
  column: {
    width: '100%',
    maxWidth: SIZE.column + 2 * SPACE.md,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
  },
  content: { gap: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  footer: { gap: SPACE.sm, paddingVertical: SPACE.sm },
}));
