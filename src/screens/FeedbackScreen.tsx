import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import {
  FeedbackForm,
  HandoverPanel,
  isHandedOver,
  ReportChoiceDialog,
  SendBar,
  ThankYou,
} from '@/components/feedback';
import { Screen } from '@/components/shared';
import { useMailHandover } from '@/hooks/useMailHandover';
import { checkMessage, writeMail } from '@/services/feedback';
import { useStore } from '@/store';
import type { FeedbackDraft } from '@/types/feedback';
import type { RouteProps } from '@/types/routes';

const TITLE = 'Contact us';

export function FeedbackScreen({ navigation }: RouteProps<'Feedback'>) {
  const draft = useStore((state) => state.draft);
  const draftUnsaved = useStore((state) => state.draftUnsaved);
  const pendingReport = useStore((state) => state.pendingReport);
  const editDraft = useStore((state) => state.editDraft);
  const clearDraft = useStore((state) => state.clearDraft);
  const settleReport = useStore((state) => state.settleReport);
  const leaveFeedback = useStore((state) => state.leaveFeedback);
  const focused = useIsFocused();
  const { status, send, moveTo } = useMailHandover();
  const [refusals, setRefusals] = useState(0);
  const check = checkMessage(draft.message);
  const mail = writeMail(draft);

  useEffect(
    () => navigation.addListener('beforeRemove', leaveFeedback),
    [navigation, leaveFeedback]
  );

  function edit(change: Partial<FeedbackDraft>) {
    moveTo('editing');
    editDraft(change);
  }

  function finish(next: 'editing' | 'confirmed') {
    moveTo(next);
    setRefusals(0);
    clearDraft(draft);
  }

  function submit() {
    setRefusals(check.error ? refusals + 1 : 0);
    if (!check.error) send(mail, () => clearDraft(draft));
  }

  if (status === 'sent' || status === 'confirmed') {
    return (
      <Screen title={TITLE} scroll={false}>
        <ThankYou sent={status === 'sent'} onDone={navigation.goBack} />
      </Screen>
    );
  }
  if (isHandedOver(status)) {
    return (
      <Screen title={TITLE} scroll={false}>
        <HandoverPanel
          status={status}
          mail={mail}
          onConfirm={() => finish('confirmed')}
          onEdit={() => moveTo('editing')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      scroll={false}
      footer={<SendBar status={status} mail={mail} draftUnsaved={draftUnsaved} onSend={submit} />}
    >
      <FeedbackForm
        draft={draft}
        check={check}
        mail={mail}
        refusals={refusals}
        onEdit={edit}
        onDiscard={() => finish('editing')}
      />
      {focused && pendingReport && (
        <ReportChoiceDialog draft={draft} report={pendingReport} onChoose={settleReport} />
      )}
    </Screen>
  );
}
