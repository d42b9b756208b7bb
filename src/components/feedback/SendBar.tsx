import Send from 'lucide-react-native/icons/send';

import { Button, Notice } from '@/components/shared';
import type { HandoverStatus, Mail } from '@/types/feedback';

import { CopyMailButton } from './CopyMailButton';

interface Props {
  status: HandoverStatus;
  mail: Mail;
  draftUnsaved: boolean;
  onSend: () => void;
}

/** Send, under whatever the student should know before pressing it again. */
export function SendBar({ status, mail, draftUnsaved, onSend }: Props) {
  return (
    <>
      {draftUnsaved && (
        <Notice
          kind="error"
          message="This draft could not be saved. Keep the app open until you send it."
        />
      )}
      {status === 'cancelled' && <Notice message="Cancelled. Your draft is still here." />}
      {status === 'unanswered' && (
        <>
          <Notice message="No answer from your mail app yet. Try again, or copy the text." />
          <CopyMailButton mail={mail} />
        </>
      )}
      <Button label="Send" icon={Send} disabled={status === 'opening'} onPress={onSend} />
    </>
  );
}
