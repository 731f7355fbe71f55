import { createContext } from 'react';

/** The `disabledReason` values that a banner at the top of the screen already explains. */
export const BannerReasonsContext = createContext<readonly string[]>([]);
