import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import type { Client } from '@data/api/generated/client';
import * as api from '@data/api/generated/sdk.gen';
import type {
  InvitationInput,
  InvitationList,
  Party,
  PartyPreview,
} from '@data/api/generated/types.gen';
import { useAppData } from '@data/appData';

import { cacheKeys } from './cacheKeys';
import type { Mutation } from './session';
import { usePrivateQuery } from './usePrivateQuery';

export function usePartyQuery(partyId: string): UseQueryResult<Party> {
  return usePrivateQuery(
    userId => cacheKeys.party(userId, partyId),
    client => api.getParty({ client, path: { partyId } }),
  );
}

export function useInvitationsQuery(partyId: string): UseQueryResult<InvitationList> {
  return usePrivateQuery(
    userId => cacheKeys.invitations(userId, partyId),
    client => api.listInvitations({ client, path: { partyId } }),
  );
}

/** Refreshes the lists after a failure too, because the request may have had its effect. */
function usePartyMutation<Input, Result>(
  sendRequest: (client: Client, input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const { client, queryClient, session } = useAppData();
  return useMutation({
    mutationFn: input => sendRequest(client, input),
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: cacheKeys.game(session.getUserId()) }),
  });
}

export function useCreateParty(): Mutation<string, Party> {
  return usePartyMutation((client, name) => api.createParty({ client, body: { name } }));
}

export function useRenameParty(partyId: string): Mutation<string, Party> {
  return usePartyMutation((client, name) =>
    api.renameParty({ client, path: { partyId }, body: { name } }),
  );
}

export function useDeleteParty(partyId: string): Mutation {
  return usePartyMutation(client => api.deleteParty({ client, path: { partyId } }));
}

/** Passing the user's own id leaves the party. */
export function useRemoveMember(partyId: string, userId: string): Mutation {
  return usePartyMutation(client => api.removeMember({ client, path: { partyId, userId } }));
}

export function useSendInvitations(partyId: string): Mutation<InvitationInput, InvitationList> {
  return usePartyMutation((client, body) =>
    api.sendInvitations({ client, path: { partyId }, body }),
  );
}

export function useAcceptInvitation(invitationId: string): Mutation {
  return usePartyMutation(client => api.acceptInvitation({ client, path: { invitationId } }));
}

export function useDeclineInvitation(invitationId: string): Mutation {
  return usePartyMutation(client => api.declineInvitation({ client, path: { invitationId } }));
}

export function useRevokeInvitation(invitationId: string): Mutation {
  return usePartyMutation(client => api.revokeInvitation({ client, path: { invitationId } }));
}

export function useReplaceJoinCode(partyId: string): Mutation {
  return usePartyMutation(client => api.replaceJoinCode({ client, path: { partyId } }));
}

export function useDisableJoinCode(partyId: string): Mutation {
  return usePartyMutation(client => api.disableJoinCode({ client, path: { partyId } }));
}

export function useJoinParty(): Mutation<string, Party> {
  return usePartyMutation((client, joinCode) => api.joinParty({ client, body: { joinCode } }));
}

export function usePreviewParty(): Mutation<string, PartyPreview> {
  const { client } = useAppData();
  return useMutation({ mutationFn: joinCode => api.previewParty({ client, body: { joinCode } }) });
}
