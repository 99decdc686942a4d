import { notifyManager, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';
import { CLAIM_LIFETIME } from '../../rules/moderation';
import { deskApi } from '../services/desk';
import { mediaApi } from '../services/media';
import { toast } from '../utils/toast';
import { usePagedQuery } from './paging';

const DESK = 'desk';
// Apart from the desk's other keys, so that no refresh fetches a document, and logs a view, again.
const DOCUMENT = 'deskDocument';

// Colleagues change all of this, and it is private, so nothing outlives the view that shows it.
const UNKEPT = { staleTime: 0, gcTime: 0 };
const WATCHED = { ...UNKEPT, refetchInterval: CLAIM_LIFETIME / 6 };

const useRefreshDesk = () => {
  const queryClient = useQueryClient();
  return (...key) => queryClient.invalidateQueries({ queryKey: [DESK, ...key] });
};

export const useQueue = (kind) =>
  usePagedQuery({
    queryKey: [DESK, 'queue', 'rows', kind],
    fetchPage: (page) => deskApi.queue({ kind, ...page }),
    ...WATCHED,
  });

export const useCaseCounts = () =>
  useQuery({ queryKey: [DESK, 'queue', 'counts'], queryFn: deskApi.counts, ...WATCHED });

/** A case in full. Each refresh also renews the claim on it. */
export const useCase = (id) =>
  useQuery({
    queryKey: [DESK, 'case', id],
    queryFn: async () => (await Promise.all([deskApi.readCase(id), deskApi.claim(id)]))[0],
    ...WATCHED,
  });

/** Which kind and case are open, and the ways to leave it. `lastOutcome` words the latest decision. */
export const useCaseWalk = () => {
  const refresh = useRefreshDesk();
  const [place, setPlace] = useState({ kind: null, caseId: null });
  const { kind, caseId } = place;
  const [lastOutcome, setLastOutcome] = useState(null);

  const move = useMutation({
    mutationFn: (from) => deskApi.claimNext({ kind: from.kind, afterId: from.caseId }),
    // A case or kind picked by hand meanwhile stays open.
    onSuccess: (next, from) => setPlace((now) => (now === from ? { ...from, ...next } : now)),
    onError: () => refresh('case'),
  });

  const next = async () => {
    await move.mutateAsync(place).catch(toast.failed);
    refresh('queue');
  };

  const decide = async (verdict, outcome) => {
    try {
      await deskApi.decide(caseId, verdict);
      setLastOutcome(outcome);
    } catch (failure) {
      if (failure.code !== 'already_decided') throw failure;
      toast.failed(failure);
    }
    await next();
  };

  return {
    kind,
    caseId,
    chooseKind: (chosen) => chosen !== kind && setPlace({ kind: chosen, caseId: null }),
    open: (id) => id !== caseId && setPlace({ kind, caseId: id }),
    next,
    decide,
    lastOutcome,
    isMoving: move.isPending,
  };
};

/** A private picture, fetched when it is shown and at no other time. */
export const useDocument = (url) =>
  useQuery({
    queryKey: [DOCUMENT, url],
    queryFn: () => mediaApi.readPrivate(url),
    staleTime: Infinity,
    gcTime: 0,
  });

/** Whether a document on screen is still loading, or has failed to. */
export const useIsDocumentMissing = () => {
  const cache = useQueryClient().getQueryCache();
  return useSyncExternalStore(
    (onChange) => cache.subscribe(notifyManager.batchCalls(onChange)),
    () => cache.findAll({ queryKey: [DOCUMENT], type: 'active' }).some(({ state }) => !state.data),
  );
};

export const useDossier = (id) =>
  useQuery({ queryKey: [DESK, 'person', id], queryFn: () => deskApi.dossier(id), ...UNKEPT });

export const useAuditLog = (filters) =>
  usePagedQuery({
    queryKey: [DESK, 'audit', filters],
    fetchPage: (page) => deskApi.audit({ ...filters, ...page }),
    ...UNKEPT,
  });

export const useManagedAds = () =>
  usePagedQuery({ queryKey: [DESK, 'ads'], fetchPage: deskApi.ads, ...UNKEPT });

/** Calls that change people and ads. Even a refusal may mean news, so each refreshes the desk. */
export const useDeskChanges = () => {
  const refresh = useRefreshDesk();
  const refreshing =
    (call) =>
    (...args) =>
      call(...args).finally(refresh);

  return {
    changeStanding: refreshing(deskApi.changeStanding),
    createAd: refreshing(deskApi.createAd),
    editAd: refreshing(deskApi.editAd),
    removeAd: refreshing(deskApi.removeAd),
  };
};
