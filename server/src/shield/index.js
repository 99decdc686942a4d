import { createFollowUp } from './followUp.js';
import { isInRegister } from './register.js';
import { createScanner } from './scanner.js';
import { withVerdicts } from './verdicts.js';

export const shieldTopic = (parts) => {
  const { onRegisterChange, holdNewVersion, tellContacts } = createFollowUp(parts);
  return {
    service: { isInRegister, withVerdicts, paymentsInPhoto: createScanner(parts) },
    tasks: { tellContacts },
    onCreate: holdNewVersion,
    onEdit: holdNewVersion,
    onRegisterChange,
  };
};
