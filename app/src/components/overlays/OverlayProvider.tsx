import { useEffect, useId, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useOverlays } from '@/components/overlays/overlayStore';
import { Toast } from '@/components/overlays/Toast';

function DialogAndToast() {
  const question = useOverlays((overlays) => overlays.question);
  return (
    <>
      <Toast />
      {question && <ConfirmDialog {...question} />}
    </>
  );
}

/** Shows `confirm` and `toast` over the app. Mounted once. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const isFrontmost = useOverlays(({ sheets }) => sheets.length === 0);
  return (
    <>
      {children}
      {isFrontmost && <DialogAndToast />}
    </>
  );
}

/** iOS presents a modal only from the frontmost one, so an open sheet takes that job over. */
export function SheetOverlays() {
  const id = useId();
  const isFrontmost = useOverlays(({ sheets }) => sheets.at(-1) === id);

  useEffect(() => {
    useOverlays.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
    return () =>
      useOverlays.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet !== id) }));
  }, [id]);

  return isFrontmost && <DialogAndToast />;
}
