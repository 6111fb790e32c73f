import type { LinkingOptions } from '@react-navigation/native';

import type { RouteParams } from '@ui/shared/routes';

export const DEEP_LINKS: LinkingOptions<RouteParams> = {
  prefixes: ['fanfare://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Calendar: 'calendar',
      Standings: 'standings',
      FavouriteTeam: 'team',
      MatchDetail: 'match/:matchId',
      PredictBatch: 'predict',
      Leaderboard: 'party/:partyId',
      JoinParty: 'join/:code?',
      Menu: 'menu',
    },
  },
};
