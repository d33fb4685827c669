import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Cells } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';

export type Question = {
  title: string;
  message: string;
  /** The red button's label. */
  action: string;
  onConfirm: () => void;
};

export function ConfirmSheet({
  title,
  message,
  action,
  onConfirm,
  onClose,
}: Question & { onClose: () => void }) {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="strong">{message}</AppText>
      <Cells minWidth={120}>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label={action} variant="destructive" onPress={confirm} />
      </Cells>
    </Sheet>
  );
}
