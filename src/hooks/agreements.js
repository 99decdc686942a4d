import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { COPY_FORMATS, copyFileName } from '../../rules/agreements';
import { useParts } from '../context/parts';
import { agreementsApi } from '../services/agreements';
import { dropUnsaved, keepUnsaved, NEW_DRAFT, readUnsaved } from '../stores/agreements';
import { toast } from '../utils/toast';
import { useChange } from './changes';
import { findInLists, usePagedQuery } from './paging';

const LIST = ['agreements', 'list'];
const recordKey = (id) => ['agreements', 'one', id];

export const useAgreements = () =>
  usePagedQuery({ queryKey: LIST, fetchPage: agreementsApi.list, meta: { stored: true } });

export const useAgreement = (id) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: recordKey(id),
    queryFn: () => agreementsApi.read(id),
    enabled: id !== NEW_DRAFT,
    initialData: () => findInLists(queryClient, LIST, id),
    initialDataUpdatedAt: 0,
  });
};

/** Gives `{fields, body}`. A call that gets no answer reads like the model's own failure. */
export const generateDraft = (terms) =>
  agreementsApi.draft(terms).catch((failure) => {
    throw failure.status < 500 ? failure : new Error("Couldn't generate, try again");
  });

// A first save whose reply was lost has made a record. Its key finds that record again.
const saveNew = async ({ fields, body, attempt = { key: randomUUID(), body } }) => {
  keepUnsaved(NEW_DRAFT, { attempt });
  const created = await agreementsApi.create({ fields, body }, attempt.key);
  return body === attempt.body ? created : agreementsApi.edit(created.id, { body });
};

/** `mutate(unsaved)` saves. What is typed meanwhile stays unsaved, under the record's id. */
export const useSaveAgreement = (id, onSaved) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (unsaved) =>
      id === NEW_DRAFT ? saveNew(unsaved) : agreementsApi.edit(id, { body: unsaved.body }),
    onSuccess: (saved, sent) => {
      const { fields, body } = readUnsaved(id) ?? sent;
      queryClient.setQueryData(recordKey(saved.id), saved);
      queryClient.invalidateQueries({ queryKey: LIST });
      dropUnsaved(id);
      if (body !== sent.body) keepUnsaved(saved.id, { fields, body });
      onSaved(saved, sent);
    },
    onError: toast.failed,
  });
};

export const useRemoveAgreement = () => {
  const queryClient = useQueryClient();
  const remove = async (id) => id === NEW_DRAFT || agreementsApi.remove(id);
  return useChange(LIST, remove, 'Agreement deleted', (id) => {
    dropUnsaved(id);
    queryClient.removeQueries({ queryKey: recordKey(id) });
  });
};

/** `mutate({id, fields, format})` shares the saved agreement's copy. */
export const useShareAgreement = () => {
  const { shareFile } = useParts();
  return useMutation({
    mutationFn: async ({ id, fields, format }) =>
      shareFile({
        name: copyFileName(fields, format),
        mimeType: COPY_FORMATS[format].mimeType,
        bytes: await agreementsApi.copy(id, format),
      }),
    onError: toast.failed,
  });
};
