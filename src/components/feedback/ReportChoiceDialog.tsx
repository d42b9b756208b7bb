import { useState } from 'react';

import { Dialog } from '@/components/shared';
import { reportTitle } from '@/services/feedback';
import type { FeedbackDraft, ReportChoice, ReportContext } from '@/types/feedback';

import { DiscardDialog } from './DiscardDialog';

interface Props {
  draft: FeedbackDraft;
  report: ReportContext;
  onChoose: (choice: ReportChoice) => void;
}

export function ReportChoiceDialog({ draft, report, onChoose }: Props) {
  // Discarding asks again: a double tap on "Report a mistake" can land on any button here.
  const [discarding, setDiscarding] = useState(false);
  if (discarding) {
    return <DiscardDialog onKeep={() => onChoose('keep')} onDiscard={() => onChoose('replace')} />;
  }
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
        { label: 'Discard it and report', kind: 'danger', onPress: () => setDiscarding(true) },
      ]}
      onDismiss={() => onChoose('keep')}
    />
  );
}
