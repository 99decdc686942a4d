import { createFollowUp } from './followUp.js';
import { createScanner } from './scanner.js';

export const shieldTopic = (parts) => {
  const { onRegisterChange, tellContacts } = createFollowUp(parts);
  return {
    service: { paymentsInPhoto: createScanner(parts) },
    tasks: { tellContacts },
    onRegisterChange: { shield: onRegisterChange },
  };
};
