import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { usePreference } from '@data/queries/profile';
import { useMatchesQuery, useStandingsQuery } from '@data/queries/tournament';
import { useScheduleTime } from '@data/stores/useServerTime';
import { formatScore, isInPlay, isUpcoming } from '@domain/match';
import { countTeamGoals, selectResults, selectTeamMatches } from '@domain/schedule';
import { Column, Row } from '@ui/shared/components/Flex';
import { QueryView } from '@ui/shared/components/QueryView';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { MatchListSkeleton, ProfileHeroSkeleton } from '@ui/shared/components/Skeleton';
import { Typography } from '@ui/shared/components/Typography';
import { joinDetails, joinPhrases } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { MatchSection } from '@ui/shared/matches/MatchSection';
import type { ScreenProps } from '@ui/shared/routes';

import { ChooseTeamPrompt } from '../components/ChooseTeamPrompt';
import { HornScrollBody } from '../components/HornScrollBody';
import { TeamHero } from '../components/TeamHero';
import { useStageCaptionFormatter } from '../hooks/useStageCaptionFormatter';

export function FavouriteTeamScreen({ navigation }: ScreenProps<'FavouriteTeam'>): ReactNode {
  const { t } = useTranslation();
  const teamId = usePreference('favouriteTeamId');
  const matchesQuery = useMatchesQuery();
  const skeleton = (
    <>
      <ProfileHeroSkeleton />
      <MatchListSkeleton rowCount={3} />
    </>
  );

  if (teamId === null) {
    return (
      <Screen title={t('team.title')}>
        <ScrollBody>
          <ChooseTeamPrompt />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('team.title')}
      headerAction={{ label: t('team.change'), onPress: () => navigation.navigate('ChooseTeam') }}
    >
      <QueryView query={matchesQuery} skeleton={skeleton}>
        {matches => <TeamOverview teamId={teamId} matches={selectTeamMatches(matches, teamId)} />}
      </QueryView>
    </Screen>
  );
}

function TeamOverview({ teamId, matches }: { teamId: string; matches: Match[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatOrdinal, formatStage } = useLocale();
  const formatStageCaption = useStageCaptionFormatter();
  const nowMs = useScheduleTime(matches);
  const standing = useStandingsQuery().data?.find(row => row.teamId === teamId);

  const inPlay = matches.filter(match => isInPlay(match, nowMs));
  const upcoming = matches.filter(match => isUpcoming(match, nowMs));
  const results = selectResults(matches);
  const notPlayed = matches.filter(match => ![...inPlay, ...upcoming, ...results].includes(match));
  const goals = countTeamGoals(results, teamId);
  const formatCaption = (match: Match): string =>
    joinDetails(formatDay(match.kickoffUtc), match.stage !== 'group' && formatStage(match));

  return (
    <HornScrollBody matches={matches}>
      <TeamHero teamId={teamId}>
        <Row align="flex-start" style={styles.statistics}>
          {standing && (
            <Statistic
              label={t('match.group', { code: standing.groupCode })}
              value={standing.played > 0 ? formatOrdinal(standing.position) : '–'}
            />
          )}
          {standing && <Statistic label={t('team.points')} value={String(standing.points)} />}
          <Statistic label={t('match.goals')} value={formatScore(goals.scored, goals.conceded)} />
        </Row>
      </TeamHero>
      <MatchSection
        title={t('team.playingNow')}
        matches={inPlay}
        formatCaption={formatStageCaption}
      />
      <MatchSection title={t('team.upcoming')} matches={upcoming} formatCaption={formatCaption} />
      <MatchSection title={t('home.results')} matches={results} formatCaption={formatCaption} />
      <MatchSection title={t('team.notPlayed')} matches={notPlayed} formatCaption={formatCaption} />
    </HornScrollBody>
  );
}

function Statistic({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible aria-label={joinPhrases(label, value)} fill gap="none" align="center">
      <Typography variant="title">{value}</Typography>
      <Typography variant="cell" color="onGlowMuted">
        {label}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  statistics: { alignSelf: 'stretch' },
});
