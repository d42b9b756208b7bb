import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '@/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props extends ComponentProps<typeof Icon> {
  label: string;
  onPress: () => void;
}

export function IconButton({ label, onPress, ...icon }: Props) {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon size={SIZE.largeIcon} {...icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
