import { type ReactNode, useCallback, useState } from 'react';

import { ContentMenu, type MenuStep, type MenuTarget } from '../modals/ContentMenu';

/** Returns the menu of a post or a comment, and its opener. Render it once, outside the recycled rows. */
export function useContentMenu(onPostRemoved?: () => void): {
  menu: ReactNode;
  openMenu: (target: MenuTarget) => void;
} {
  const [target, setTarget] = useState<MenuTarget>();
  const [step, setStep] = useState<MenuStep>('closed');
  const openMenu = useCallback((nextTarget: MenuTarget) => {
    setTarget(nextTarget);
    setStep('menu');
  }, []);

  return {
    menu: target && (
      <ContentMenu
        key={target.id}
        target={target}
        step={step}
        setStep={setStep}
        onPostRemoved={onPostRemoved}
      />
    ),
    openMenu,
  };
}
