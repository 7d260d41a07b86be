import { createContext } from 'react';

export const DetailPaneContext = createContext(false);

/** Whether the screen's body has been scrolled, which collapses its `CollapsibleHeader`. */
export const IsScrolledContext = createContext(false);

interface ScreenBody {
  /** Space that scrolling content leaves for the home indicator. */
  bottomInset: number;
  setIsScrolled?: (isScrolled: boolean) => void;
}

export const ScreenBodyContext = createContext<ScreenBody>({ bottomInset: 0 });
