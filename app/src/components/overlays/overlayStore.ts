import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { recordModalDismissal, runAfterModalDismissal } from '@/platform/modalDismissal';
import { announceText } from '@/platform/screenReader';

export interface Question {
  title: string;
  /** What will happen, with numbers. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

type ToastTone = 'success' | 'danger';

interface Overlays {
  question: OpenQuestion | null;
  toast: { text: string; tone: ToastTone } | null;
  /** The open sheets, the frontmost last. */
  sheets: string[];
}

export const useOverlays = create<Overlays>(() => ({ question: null, toast: null, sheets: [] }));

/** Asks before something that cannot be undone. Dismissing the dialog answers false. */
export function confirm(question: Question): Promise<boolean> {
  Keyboard.dismiss();
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useOverlays.setState({ question: null });
      // The caller may close the sheet that presents this dialog.
      recordModalDismissal();
      runAfterModalDismissal(() => resolve(confirmed));
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

/** Says briefly that something succeeded, or why a one-tap action did not. */
export function toast(text: string, tone: ToastTone = 'success'): void {
  useOverlays.setState({ toast: { text, tone } });
  announceText(text);
}
