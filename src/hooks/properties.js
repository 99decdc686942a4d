import { inviteInput, propertyInput } from '../../rules/properties';
import { invitesApi, propertiesApi } from '../services/properties';
import { useChange } from './changes';
import { useServerForm } from './forms';
import { usePagedQuery } from './paging';
import { TENANCY, useRefreshTenancy, useTenancyList, useTenancyRecord } from './tenancy';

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

export const useAcceptInvite = (onDone) =>
  useChange([TENANCY], invitesApi.accept, 'You are linked to this home', onDone);
export const useDeclineInvite = () => useChange([TENANCY], invitesApi.decline, 'Invite declined');
export const useWithdrawInvite = () =>
  useChange([TENANCY], invitesApi.withdraw, 'Invite withdrawn');
export const useEndTenancy = (onDone) =>
  useChange([TENANCY], propertiesApi.endTenancy, 'Tenancy ended', onDone);
export const useRemoveProperty = (onDone) =>
  useChange([TENANCY], propertiesApi.remove, 'Property removed', onDone);
