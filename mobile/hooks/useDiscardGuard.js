import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialog } from '../context/DialogContext.js';

/** Asks before the back button or gesture leaves a screen that has unsaved input. */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const showDialog = useDialog();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await showDialog({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
