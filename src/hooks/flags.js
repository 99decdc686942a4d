import { reportFormInput } from '../../rules/flags';
import { flagsApi } from '../services/flags';
import { toast } from '../utils/toast';
import { useServerForm } from './forms';

export const useReportForm = ({ targetType, targetId, onDone }) =>
  useServerForm({
    schema: reportFormInput,
    defaultValues: { reason: null, details: '' },
    send: ({ reason, details }) =>
      flagsApi.raise({ targetType, targetId, reason: details ? `${reason}\n${details}` : reason }),
    onDone: () => {
      toast.done('Thank you. A moderator will look into it.');
      onDone();
    },
  });
