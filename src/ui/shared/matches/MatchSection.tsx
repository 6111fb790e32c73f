import type { ReactNode } from 'react';

import type { Match } from '@data/api/generated/types.gen';
import { ListCard } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';

import { MatchRow } from './MatchRow';

type MatchSectionProps = {
  title: string;
  matches: Match[];
  formatCaption(match: Match): string;
  showsLivePoints?: boolean;
};

export function MatchSection({
  title,
  matches,
  formatCaption,
  showsLivePoints,
}: MatchSectionProps): ReactNode {
  if (matches.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListCard>
        {matches.map(match => (
          <MatchRow
            key={match.id}
            match={match}
            caption={formatCaption(match)}
            showsLivePoints={showsLivePoints}
          />
        ))}
      </ListCard>
    </Section>
  );
}
