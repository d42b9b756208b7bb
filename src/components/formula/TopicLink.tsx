import { useLinkProps } from '@react-navigation/native';
import { Text, type GestureResponderEvent, type StyleProp, type TextStyle } from 'react-native';

import { useOpenTopic } from '@/hooks/useOpenTopic';
import { useCurrentTheme } from '@/theme';

interface Props {
  topicId: string;
  text: string;
  style?: StyleProp<TextStyle>;
}

/** A link inside a sentence. Its address makes it a real link in a browser, for the keyboard. */
export function TopicLink({ topicId, text, style }: Props) {
  const { colors } = useCurrentTheme();
  const openTopic = useOpenTopic();
  const link = useLinkProps({ screen: 'Topic', params: { id: topicId } });
  const onPress = (event: GestureResponderEvent) => {
    event?.preventDefault();
    openTopic(topicId);
  };
  return (
    <Text
      {...link}
      onPress={onPress}
      allowFontScaling={false}
      style={[style, { color: colors.accent, textDecorationLine: 'underline' }]}
    >
      {text}
    </Text>
  );
}
