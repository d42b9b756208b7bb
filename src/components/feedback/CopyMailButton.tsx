import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { Button, Notice } from '@/components/shared';
import { copyText } from '@/services/device/clipboard';
import { mailAsText } from '@/services/feedback';
import type { Mail } from '@/types/feedback';

export function CopyMailButton({ mail, primary }: { mail: Mail; primary?: boolean }) {
  const [copied, setCopied] = useState<boolean>();
  return (
    <>
      <Button
        kind={primary ? 'primary' : 'secondary'}
        icon={Copy}
        label="Copy text"
        onPress={async () => setCopied(await copyText(mailAsText(mail)))}
      />
      {copied && (
        <Notice kind="success" message={`Copied. Paste it into an email to ${mail.recipient}.`} />
      )}
      {copied === false && (
        <Notice kind="error" message="Copying failed. Select the text and copy it by hand." />
      )}
    </>
  );
}
