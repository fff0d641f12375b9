import { createContext } from 'react';

/** How the user leaves a screen: `back` pops it, `close` dismisses its modal, and a tab's first screen has `none`. */
export type Dismissal = 'none' | 'back' | 'close';

export const DismissalContext = createContext<Dismissal>('none');
