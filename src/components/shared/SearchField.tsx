import { MAX_QUERY_LENGTH } from '@/services/search';

import { Field } from './Field';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props) {
  const full = props.value.length >= MAX_QUERY_LENGTH;
  return (
    <Field
      {...props}
      hideLabel
      maxLength={MAX_QUERY_LENGTH}
      hint={full ? `A search stops at ${MAX_QUERY_LENGTH} characters.` : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
}
