import { Dialog } from '@/components/shared';

export function DiscardDialog({
  onKeep,
  onDiscard,
}: {
  onKeep: () => void;
  onDiscard: () => void;
}) {
  return (
    <Dialog
      visible
      title="Discard this draft?"
      message="What you wrote will be deleted from this device."
      actions={[
        { label: 'Keep writing', onPress: onKeep },
        { label: 'Discard', kind: 'danger', onPress: onDiscard },
      ]}
      onDismiss={onKeep}
    />
  );
}
