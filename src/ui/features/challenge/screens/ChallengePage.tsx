import { type ReactNode, useEffect } from 'react';

import { useChallengeQuery } from '@data/queries/rankings';
import { useUserId } from '@data/queries/session';
import { QueryView } from '@ui/shared/components/QueryView';
import { ScrollBody } from '@ui/shared/components/ScrollBody';

import { ChallengeSkeleton } from '../components/ChallengeSkeleton';
import { InvitationCard } from '../components/InvitationCard';
import { PartyList } from '../components/PartyList';
import { PointsCard } from '../components/PointsCard';
import { SignInPrompt } from '../components/SignInPrompt';

export function ChallengePage({ isVisible }: { isVisible: boolean }): ReactNode {
  return useUserId() === null ? <SignInPrompt /> : <PlayerOverview isVisible={isVisible} />;
}

function PlayerOverview({ isVisible }: { isVisible: boolean }): ReactNode {
  const challengeQuery = useChallengeQuery(isVisible);
  const { refetch } = challengeQuery;
  useEffect(() => {
    if (isVisible) {
      void refetch({ cancelRefetch: false });
    }
  }, [isVisible, refetch]);

  return (
    <QueryView query={challengeQuery} skeleton={<ChallengeSkeleton />}>
      {challenge => (
        <ScrollBody>
          <PointsCard challenge={challenge} />
          {challenge.invitations.map(invitation => (
            <InvitationCard key={invitation.id} invitation={invitation} />
          ))}
          <PartyList challenge={challenge} />
        </ScrollBody>
      )}
    </QueryView>
  );
}
