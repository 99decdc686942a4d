import { useMutation, useQueryClient } from '@tanstack/react-query';
import { blocksApi } from '../services/blocks';
import { confirm } from '../stores/confirmation';
import { toast } from '../utils/toast';
import { usePagedQuery } from './paging';

export const useBlockedPeople = () =>
  usePagedQuery({ queryKey: ['blocks'], fetchPage: blocksApi.list, meta: { stored: true } });

/** `block(person)` asks first. `unblock(person)` does not. */
export const useBlocking = () => {
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ action, person }) => blocksApi[action](person.id),
    onSuccess: (reply, { action, person }) => {
      toast.done(`${person.firstName} is ${action}ed`);
      // A block changes chats, searches and feeds alike.
      return queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== 'media',
      });
    },
    onError: toast.failed,
  });

  return {
    changingId: isPending ? variables.person.id : null,
    unblock: (person) => mutate({ action: 'unblock', person }),
    block: async (person) => {
      const isSure = await confirm({
        title: `Block ${person.firstName}?`,
        message:
          "Neither of you will be able to message the other, and you won't see their listings or posts. You can undo this in Profile.",
        action: 'Block',
      });
      if (isSure) mutate({ action: 'block', person });
    },
  };
};
