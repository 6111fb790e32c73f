import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** A screen to open once the user has signed in. */
export type NextRoute =
  { name: 'PredictSingle'; params: { matchId: string } } | { name: 'SetPassword' };

export type RouteParams = {
  Home: undefined;
  MatchDetail: { matchId: string };
  Calendar: undefined;
  Standings: undefined;
  FavouriteTeam: undefined;

  PredictSingle: { matchId: string };
  PredictBatch: undefined;
  GlobalRanking: undefined;

  CreateParty: undefined;
  RenameParty: { partyId: string; name: string };
  Invite: { partyId: string };
  Leaderboard: { partyId: string };
  ManageParty: { partyId: string };
  MemberPredictions: { partyId: string; userId: string; displayName: string };
  JoinParty: { code?: string } | undefined;

  Menu: undefined;
  ChooseTeam: undefined;
  Language: undefined;
  Account: undefined;
  DisplayName: undefined;
  SetPassword: undefined;

  SignIn: { next?: NextRoute };
  SignInCode: { email: string; next?: NextRoute };
  SignInPassword: { email: string; next?: NextRoute };
  SignInName: { next?: NextRoute };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
