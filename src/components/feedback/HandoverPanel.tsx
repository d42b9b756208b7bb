import MailOpen from 'lucide-react-native/icons/mail-open';
import MailX from 'lucide-react-native/icons/mail-x';

import { Button, Card, ScrollingColumn } from '@/components/shared';
import type { HandoverStatus, Mail } from '@/types/feedback';

import { CopyMailButton } from './CopyMailButton';
import { MailText } from './MailText';
import { StatusHeading } from './StatusHeading';

const WORDING = {
  opened: {
    icon: MailOpen,
    title: 'Your mail app was opened',
    message: 'Did you send the email there? Your draft stays here until you say so.',
  },
  saved: {
    icon: MailOpen,
    title: 'Saved in Mail’s drafts',
    message: 'It has not gone yet. Send it from Mail, or go back to editing.',
  },
  requested: {
    icon: MailOpen,
    title: 'Finish in your mail app',
    message: 'If nothing opened, or some text is missing, copy it into an email yourself.',
  },
  unavailable: {
    icon: MailX,
    title: 'No mail app could be opened',
    message: 'Copy the text and paste it into an email to the address below.',
  },
};
type HandedOver = keyof typeof WORDING;

/** Whether only the student can now say if the mail went. */
export function isHandedOver(status: HandoverStatus): status is HandedOver {
  return status in WORDING;
}

interface Props {
  status: HandedOver;
  mail: Mail;
  onConfirm: () => void;
  onEdit: () => void;
}

export function HandoverPanel({ status, mail, onConfirm, onEdit }: Props) {
  const copyFirst = status === 'requested' || status === 'unavailable';
  return (
    <ScrollingColumn>
      <StatusHeading {...WORDING[status]}>
        {copyFirst && <CopyMailButton primary mail={mail} />}
        <Button
          kind={status === 'opened' ? 'primary' : 'secondary'}
          label="I have sent it"
          onPress={onConfirm}
        />
        {!copyFirst && <CopyMailButton mail={mail} />}
        <Button kind="quiet" label="Back to editing" onPress={onEdit} />
      </StatusHeading>
      <Card>
        <MailText mail={mail} />
      </Card>
    </ScrollingColumn>
  );
}
