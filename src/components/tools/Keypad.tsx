import Delete from 'lucide-react-native/icons/delete';
import { View } from 'react-native';

import { Icon, Tappable, ThemedText } from '@/components/shared';
import { RADIUS, SIZE, themedStyles } from '@/theme';

const GAP = 6;
const ROWS = [
  ['sin', 'cos', 'tan', 'log', 'ln'],
  ['π', 'e', '√', '(', ')'],
  ['7', '8', '9', 'Delete', 'AC'],
  ['4', '5', '6', '×', '÷'],
  ['1', '2', '3', '+', '−'],
  ['0', '.', '^', '='],
];
const OPENS_PARENTHESIS = ['sin', 'cos', 'tan', 'log', 'ln', '√'];
const SPOKEN: Record<string, string> = {
  π: 'Pi',
  '√': 'Square root',
  '(': 'Open parenthesis',
  ')': 'Close parenthesis',
  AC: 'AC, clear',
  '×': 'Times',
  '÷': 'Divided by',
  '+': 'Plus',
  '−': 'Minus',
  '.': 'Point',
  '^': 'To the power of',
  '=': 'Calculate',
};

interface Props {
  onType: (text: string) => void;
  onDelete: () => void;
  onClear: () => void;
  onCalculate: () => void;
}

export function Keypad({ onType, onDelete, onClear, onCalculate }: Props) {
  const styles = useStyles();
  const commands: Record<string, () => void> = { Delete: onDelete, AC: onClear, '=': onCalculate };
  const press = (key: string) =>
    commands[key] ? commands[key]() : onType(OPENS_PARENTHESIS.includes(key) ? `${key}(` : key);
  return (
    <View style={styles.pad}>
      {ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => {
            const isDigit = /^[\d.]$/.test(key);
            const isEquals = key === '=';
            return (
              <View key={key} style={[styles.slot, isEquals && styles.wide]}>
                <Tappable
                  aria-label={SPOKEN[key] ?? key}
                  onPress={() => press(key)}
                  style={[styles.key, isDigit && styles.digit, isEquals && styles.equals]}
                >
                  {key === 'Delete' ? (
                    <Icon shape={Delete} tone="text" size={SIZE.largeIcon} />
                  ) : (
                    <ThemedText
                      variant={key.length > 1 ? 'strong' : 'heading'}
                      tone={isEquals ? 'onFill' : 'text'}
                      maxScale={1.4}
                    >
                      {key}
                    </ThemedText>
                  )}
                </Tappable>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pad: { margin: -GAP / 2 },
  row: { flexDirection: 'row' },
  slot: { width: '20%', padding: GAP / 2 },
  wide: { width: '40%' },
  key: {
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.tint,
  },
  digit: { borderWidth: SIZE.border, borderColor: colors.border, backgroundColor: colors.card },
  equals: { backgroundColor: colors.fill },
}));
