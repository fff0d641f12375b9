import { noop } from 'es-toolkit/function/noop';
import { createContext, use, useEffect } from 'react';

export const SetIsToastAtTopContext = createContext<(isToastAtTop: boolean) => void>(noop);

/** Moves toasts to the top of the window while `isEnabled`. */
export function useTopToastPosition(isEnabled: boolean): void {
  const setIsToastAtTop = use(SetIsToastAtTopContext);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    setIsToastAtTop(true);
    return () => setIsToastAtTop(false);
  }, [isEnabled, setIsToastAtTop]);
}
