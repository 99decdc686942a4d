import { create } from 'zustand';

export const useConfirmation = create(() => ({ isOpen: false, question: {}, answer: null }));

/** Asks before something is destroyed. `question` is `{title, message, action}`. */
export const confirm = (question) =>
  new Promise((resolve) => {
    const answer = (isConfirmed) => {
      useConfirmation.setState({ isOpen: false });
      resolve(isConfirmed);
    };
    useConfirmation.setState({ isOpen: true, question, answer });
  });

/** A question belongs to the screen that asked it, which a link or the browser's Back can close. */
export const withdrawQuestion = () => useConfirmation.getState().answer?.(false);
