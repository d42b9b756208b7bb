import { StyleSheet, View } from 'react-native';

import { Card, Field, ScrollingColumn, Segmented } from '@/components/shared';
import {
  CATEGORY_LABELS,
  hasWords,
  MAX_MESSAGE_LENGTH,
  type MessageCheck,
} from '@/services/feedback';
import { formatCount } from '@/services/text/formatCount';
import { SPACE } from '@/theme';
import {
  feedbackCategorySchema,
  type FeedbackCategory,
  type FeedbackDraft,
  type Mail,
} from '@/types/feedback';

import { AppDetailsSwitch } from './AppDetailsSwitch';
import { DiscardButton } from './DiscardButton';
import { MailPreview } from './MailPreview';
import { ReportCard } from './ReportCard';
import { useFieldInView } from './useFieldInView';

const CATEGORIES = feedbackCategorySchema.options.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));
const PROMPTS: Record<FeedbackCategory, string> = {
  question: 'What would you like to ask?',
  problem: 'What is wrong, and what did you expect?',
  feedback: 'What would make the app better?',
};

interface Props {
  draft: FeedbackDraft;
  check: MessageCheck;
  mail: Mail;
  /** How often Send has been refused. Until then, a short message is merely unfinished. */
  refusals: number;
  onEdit: (change: Partial<FeedbackDraft>) => void;
  onDiscard: () => void;
}

export function FeedbackForm({ draft, check, mail, refusals, onEdit, onDiscard }: Props) {
  const { height, scrollerProps, onLayoutAbove, inputProps } = useFieldInView(refusals);
  return (
    <ScrollingColumn {...scrollerProps}>
      <View onLayout={onLayoutAbove} style={styles.above}>
        <Segmented
          label="Category"
          options={CATEGORIES}
          value={draft.category}
          onChange={(category) => onEdit({ category })}
        />
        {draft.context && (
          <ReportCard context={draft.context} onRemove={() => onEdit({ context: null })} />
        )}
      </View>
      {/* No maxLength: it counts an emoji twice and cuts a paste without a word. */}
      <Field
        {...inputProps}
        multiline
        label="Message"
        placeholder={PROMPTS[draft.category]}
        value={draft.message}
        onChangeText={(message) => onEdit({ message })}
        error={refusals > 0 || check.length > MAX_MESSAGE_LENGTH ? check.error : null}
        hint={`${formatCount(check.length)} / ${formatCount(MAX_MESSAGE_LENGTH)}`}
        style={{ height }}
      />
      <Card>
        <AppDetailsSwitch
          value={draft.includeAppDetails}
          onChange={(includeAppDetails) => onEdit({ includeAppDetails })}
        />
        <MailPreview mail={mail} />
      </Card>
      {hasWords(draft) && <DiscardButton onDiscard={onDiscard} />}
    </ScrollingColumn>
  );
}

const styles = StyleSheet.create({ above: { gap: SPACE.md } });
