import { useQueryClient } from '@tanstack/react-query';
import { moveInput, requestInput } from '../../rules/maintenance';
import { maintenanceApi } from '../services/maintenance';
import { useServerForm } from './forms';
import { recordKey, useRefreshTenancy, useTenancyList, useTenancyRecord } from './tenancy';

export const useRequests = (filters) => useTenancyList('requests', maintenanceApi, filters);

export const useRequest = (id) => useTenancyRecord('requests', maintenanceApi, id);

const useRequestForm = ({ save, ...options }) => {
  const queryClient = useQueryClient();
  const refresh = useRefreshTenancy();
  const remember = (request) =>
    queryClient.setQueryData(recordKey('requests', request.id), request);
  return useServerForm({
    ...options,
    send: (values, attemptKey) => save(values, attemptKey).then(remember).finally(refresh),
  });
};

export const useNewRequestForm = ({ propertyId = '', onDone }) =>
  useRequestForm({
    schema: requestInput,
    defaultValues: { propertyId, category: null, urgency: 'medium', description: '', photos: [] },
    draftKey: `maintenance/new/${propertyId}`,
    save: maintenanceApi.create,
    onDone,
  });

export const useMoveForm = ({ id, status, onDone }) =>
  useRequestForm({
    schema: moveInput,
    defaultValues: { status, note: '' },
    draftKey: `maintenance/${id}/${status}`,
    save: (values) => maintenanceApi.move(id, values),
    onDone,
  });
