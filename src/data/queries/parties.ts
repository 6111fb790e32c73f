import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { isClientError } from '@data/api/ApiError';
import type { Client } from '@data/api/generated/client';
import * as api from '@data/api/generated/sdk.gen';
import type {
  ErrorCode,
  InvitationInput,
  InvitationList,
  Party,
  PartyPreview,
} from '@data/api/generated/types.gen';
import { useAppData } from '@data/appData';

import { cacheKeys } from './cacheKeys';
import type { Mutation } from './session';
import { usePrivateQuery } from './usePrivateQuery';

const ADDRESS_ERROR_CODES: ErrorCode[] = [
  'invalid_email',
  'already_member',
  'already_invited',
  'party_full',
  'invitation_limit_reached',
];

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
  return usePartyMutation((client, body) => sendInvitations(client, partyId, body));
}

/** When it rejects every address, the server gives only the first one's reason. */
async function sendInvitations(
  client: Client,
  partyId: string,
  body: InvitationInput,
): Promise<InvitationList> {
  const [email, ...otherEmails] = body.emails;
  if (email === undefined) {
    return { invitations: [], rejected: [] };
  }
  try {
    return await api.sendInvitations({ client, path: { partyId }, body });
  } catch (error) {
    if (!isClientError(error) || !ADDRESS_ERROR_CODES.includes(error.code)) {
      throw error;
    }
    const otherResults = await sendInvitations(client, partyId, { ...body, emails: otherEmails });
    return { ...otherResults, rejected: [{ email, code: error.code }, ...otherResults.rejected] };
  }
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

/** Updates the cached party at once, so that an invalidated code cannot be shared. */
function useJoinCodeMutation(
  partyId: string,
  sendRequest: (client: Client) => Promise<Pick<Party, 'joinCode'>>,
): Mutation {
  const { queryClient, session } = useAppData();
  return usePartyMutation(async client => {
    const { joinCode } = await sendRequest(client);
    queryClient.setQueryData<Party>(
      cacheKeys.party(session.getUserId(), partyId),
      party => party && { ...party, joinCode },
    );
  });
}

export function useReplaceJoinCode(partyId: string): Mutation {
  return useJoinCodeMutation(partyId, client => api.replaceJoinCode({ client, path: { partyId } }));
}

export function useDisableJoinCode(partyId: string): Mutation {
  return useJoinCodeMutation(partyId, async client => {
    await api.disableJoinCode({ client, path: { partyId } });
    return { joinCode: null };
  });
}

export function useJoinParty(): Mutation<string, Party> {
  return usePartyMutation((client, joinCode) => api.joinParty({ client, body: { joinCode } }));
}

export function usePreviewParty(): Mutation<string, PartyPreview> {
  const { client } = useAppData();
  return useMutation({ mutationFn: joinCode => api.previewParty({ client, body: { joinCode } }) });
}
