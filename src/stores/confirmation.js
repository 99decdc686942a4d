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
