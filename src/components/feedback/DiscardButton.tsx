import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button, Dialog } from '@/components/shared';

export function DiscardButton({ onDiscard }: { onDiscard: () => void }) {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <Button kind="quiet" icon={Trash} label="Discard draft" onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        title="Discard this draft?"
        message="What you wrote will be deleted from this device."
        actions={[
          { label: 'Keep writing', onPress: close },
          { label: 'Discard', kind: 'danger', onPress: onDiscard },
        ]}
        onDismiss={close}
      />
    </>
  );
}
