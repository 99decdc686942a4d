import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { inviteInput, propertyInput } from '../../rules/properties';
import { invitesApi, propertiesApi } from '../services/properties';
import { toast } from '../utils/toast';
import { useServerForm } from './forms';
import { useSocketEvent } from './live';
import { findInLists, usePagedQuery } from './paging';

/** Properties, invites and requests show parts of each other, so they are refreshed together. */
const TENANCY = 'tenancy';

export const useRefreshTenancy = () => {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries({ queryKey: [TENANCY] });
  };
};

export const recordKey = (collection, id) => [TENANCY, collection, 'one', id];

// The other side may act at any time, so a query asks again whenever its screen opens. A request
// that waits for the batch has no notification yet, so it has an event of its own.
const useFreshOptions = (queryKey) => {
  const queryClient = useQueryClient();
  useSocketEvent('maintenance:opened', () => queryClient.invalidateQueries({ queryKey }));
  return { queryKey, staleTime: 0, meta: { stored: true, live: true } };
};

export const useTenancyList = (collection, api, filters) =>
  usePagedQuery({
    ...useFreshOptions([TENANCY, collection, 'lists', filters]),
    fetchPage: (page) => api.list({ ...filters, ...page }),
  });

export const useTenancyRecord = (collection, api, id) => {
  const queryClient = useQueryClient();
  return useQuery({
    ...useFreshOptions(recordKey(collection, id)),
    queryFn: () => api.read(id),
    initialData: () => findInLists(queryClient, [TENANCY, collection, 'lists'], id),
  });
};

/** The properties in which the user has `role`. */
export const useProperties = (role) => useTenancyList('properties', propertiesApi, { role });

export const useProperty = (id) => useTenancyRecord('properties', propertiesApi, id);

export const useReceivedInvites = () =>
  usePagedQuery({
    queryKey: [TENANCY, 'invites'],
    fetchPage: invitesApi.received,
    meta: { live: true },
  });

/** Adds a property or, given one, corrects its address. */
export const useAddressForm = ({ property, onDone }) => {
  const refresh = useRefreshTenancy();
  const save = (values, attemptKey) =>
    property ? propertiesApi.edit(property.id, values) : propertiesApi.create(values, attemptKey);
  return useServerForm({
    schema: propertyInput,
    defaultValues: { address: property?.address ?? '' },
    draftKey: property ? undefined : 'property',
    send: (values, attemptKey) => save(values, attemptKey).finally(refresh),
    onDone,
  });
};

export const useInviteForm = ({ propertyId, onDone }) => {
  const refresh = useRefreshTenancy();
  return useServerForm({
    schema: inviteInput,
    defaultValues: { phone: '' },
    send: (values) => invitesApi.send(propertyId, values).finally(refresh),
    onDone,
  });
};

// A refusal refreshes too: it usually means that the other side got there first.
const useChange = (mutationFn, outcome, onDone) =>
  useMutation({
    mutationFn,
    onSuccess: () => {
      toast.done(outcome);
      onDone?.();
    },
    onError: toast.failed,
    onSettled: useRefreshTenancy(),
  });

export const useAcceptInvite = (onDone) =>
  useChange(invitesApi.accept, 'You are linked to this home', onDone);
export const useDeclineInvite = () => useChange(invitesApi.decline, 'Invite declined');
export const useWithdrawInvite = () => useChange(invitesApi.withdraw, 'Invite withdrawn');
export const useEndTenancy = (onDone) =>
  useChange(propertiesApi.endTenancy, 'Tenancy ended', onDone);
export const useRemoveProperty = (onDone) =>
  useChange(propertiesApi.remove, 'Property removed', onDone);
