import { Dialog } from '@/components/shared';
import { reportTitle } from '@/services/feedback';
import type { FeedbackDraft, ReportChoice, ReportContext } from '@/types/feedback';

interface Props {
  draft: FeedbackDraft;
  report: ReportContext;
  onChoose: (choice: ReportChoice) => void;
}

export function ReportChoiceDialog({ draft, report, onChoose }: Props) {
  const subject = draft.context ? `Your draft is about “${reportTitle(draft.context)}”. ` : '';
  return (
    <Dialog
      visible
      title="You have an unsent draft"
      message={`${subject}Keep it as it is, or report a mistake in “${reportTitle(report)}”?`}
      actions={[
        { label: 'Keep my draft', onPress: () => onChoose('keep') },
        {
          label: 'Use its text for this report',
          kind: 'secondary',
          onPress: () => onChoose('attach'),
        },
        { label: 'Discard it and report', kind: 'danger', onPress: () => onChoose('replace') },
      ]}
      onDismiss={() => onChoose('keep')}
    />
  );
}
