import MailCheck from 'lucide-react-native/icons/mail-check';

import { Button, ScrollingColumn } from '@/components/shared';

import { StatusHeading } from './StatusHeading';

/** `sent` is the composer's word. On the student's own word, the app claims nothing. */
export function ThankYou({ sent, onDone }: { sent: boolean; onDone: () => void }) {
  return (
    <ScrollingColumn>
      <StatusHeading
        icon={MailCheck}
        title={sent ? 'Sent. Thank you' : 'Thank you'}
        message="Your draft has been cleared. Any reply will come to your email."
      >
        <Button label="Done" onPress={onDone} />
      </StatusHeading>
    </ScrollingColumn>
  );
}
