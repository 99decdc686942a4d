import { createFollowUp } from './followUp.js';
import { createScanner } from './scanner.js';

export const shieldTopic = (parts) => {
  const { onRegisterChange, holdNewVersion, tellContacts } = createFollowUp(parts);
  return {
    service: { paymentsInPhoto: createScanner(parts) },
    tasks: { tellContacts },
    onCreate: holdNewVersion,
    onEdit: holdNewVersion,
    onRegisterChange,
  };
};
