import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '@data/api/generated/types.gen';
import { useChangePreferences, usePreference } from '@data/queries/profile';
import { useTeamsQuery } from '@data/queries/tournament';
import { containsSearchText } from '@domain/search';
import { ListCard } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { ListItem } from '@ui/shared/components/ListItem';
import { QueryView } from '@ui/shared/components/QueryView';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { StateView } from '@ui/shared/components/StateView';
import { TextField } from '@ui/shared/components/TextField';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { Flag } from '@ui/shared/matches/Flag';
import { useAppNavigation } from '@ui/shared/routes';

export function ChooseTeamScreen(): ReactNode {
  const { t } = useTranslation();
  const { getTeamName, language } = useLocale();
  const teamsQuery = useTeamsQuery();
  const [searchText, setSearchText] = useState('');

  function findTeamIds(teams: Team[]): string[] {
    const { compare } = new Intl.Collator(language);
    return teams
      .filter(({ id, name }) =>
        [getTeamName(id), name, id].some(text => containsSearchText(text, searchText)),
      )
      .map(team => team.id)
      .sort((first, second) => compare(getTeamName(first), getTeamName(second)));
  }

  const searchField = (
    <TextField
      isLabelHidden
      label={t('team.search')}
      placeholder={t('team.search')}
      returnKeyType="search"
      leading={<Icon name="magnify" />}
      value={searchText}
      onChangeText={setSearchText}
    />
  );
  const emptyAction = searchText
    ? { label: t('team.clearSearch'), onPress: () => setSearchText('') }
    : { label: t('common.tryAgain'), onPress: teamsQuery.refetch };
  return (
    <Screen title={t('team.choose')} toolbar={searchField}>
      <QueryView query={teamsQuery} skeleton={<ListSkeleton rowCount={10} />}>
        {teams => {
          const teamIds = findTeamIds(teams);
          return (
            <ScrollBody>
              {teamIds.length > 0 ? (
                <TeamChoices teamIds={teamIds} offersNone={searchText === ''} />
              ) : (
                <StateView
                  icon="magnify"
                  title={t('team.noMatches')}
                  message={t('team.noMatchesHint')}
                  action={emptyAction}
                />
              )}
            </ScrollBody>
          );
        }}
      </QueryView>
    </Screen>
  );
}

function TeamChoices({
  teamIds,
  offersNone,
}: {
  teamIds: string[];
  offersNone: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getTeamName } = useLocale();
  const favouriteTeamId = usePreference('favouriteTeamId');
  const changePreferences = useChangePreferences();

  function chooseTeam(teamId: string | null): void {
    changePreferences({ favouriteTeamId: teamId });
    navigation.goBack();
  }

  return (
    <ListCard>
      {offersNone && favouriteTeamId !== null && (
        <ListItem
          leading={<Flag teamId={null} size="sm" />}
          title={t('team.clear')}
          isSelected={false}
          onPress={() => chooseTeam(null)}
        />
      )}
      {teamIds.map(teamId => (
        <ListItem
          key={teamId}
          leading={<Flag teamId={teamId} size="sm" />}
          title={getTeamName(teamId)}
          isSelected={teamId === favouriteTeamId}
          onPress={() => chooseTeam(teamId)}
        />
      ))}
    </ListCard>
  );
}
