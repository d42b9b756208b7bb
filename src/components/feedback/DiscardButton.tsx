import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button } from '@/components/shared';

import { DiscardDialog } from './DiscardDialog';

export function DiscardButton({ onDiscard }: { onDiscard: () => void }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="quiet" icon={Trash} label="Discard draft" onPress={() => setAsking(true)} />
      {asking && <DiscardDialog onKeep={() => setAsking(false)} onDiscard={onDiscard} />}
    </>
  );
}
