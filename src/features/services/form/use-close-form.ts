import { type Href, useNavigation, useRouter } from 'expo-router';

import { useUnsavedChangesGuard } from '@/ui/navigation/use-unsaved-changes-guard';

/** Closes the whole modal without asking, onto `destination` or else onto the screen that opened it. */
export type CloseForm = (destination?: Href) => void;

export function useCloseForm(hasUnsavedChanges: boolean): CloseForm {
  const router = useRouter();
  const navigation = useNavigation();
  const disableGuard = useUnsavedChangesGuard(hasUnsavedChanges);

  return (destination) => {
    disableGuard();
    if (destination === undefined) {
      navigation.getParent()?.goBack();
    } else {
      router.dismissTo(destination);
    }
  };
}
