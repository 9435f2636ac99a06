import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from './Sheet';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps extends ConfirmationOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmationDialogProps) {
  const footer = (
    <>
      <Button label={cancelLabel} onPress={() => onAnswer(false)} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={() => onAnswer(false)} footer={footer}>
      <AppText>{message}</AppText>
    </Sheet>
  );
}
