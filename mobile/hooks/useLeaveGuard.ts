import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '@/context/ConfirmContext';

/** Asks before unsaved changes are left behind. Call the returned function once they are saved. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (saved.current) return leave();
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      action: 'Discard',
      onConfirm: leave,
    });
  });
  return () => void (saved.current = true);
}
