import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button unless given another role, and it shows the press. */
export function Tappable({ style, role = 'button', ...rest }: Props) {
  // In a browser, Pressable takes the space bar for buttons only; radios and tabs need it too.
  const onKeyDown = (event: GestureResponderEvent & { key: string }) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    rest.onPress?.(event);
  };
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && Platform.OS === 'web' && { onKeyDown })}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
