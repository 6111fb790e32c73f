import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppData } from '@data/appData';
import { HomeScreen } from '@ui/app/home/HomeScreen';
import { RequireSignIn } from '@ui/features/auth/components/RequireSignIn';
import { DisplayNameScreen } from '@ui/features/auth/screens/DisplayNameScreen';
import { SetPasswordScreen } from '@ui/features/auth/screens/SetPasswordScreen';
import { SignInCodeScreen } from '@ui/features/auth/screens/SignInCodeScreen';
import { SignInNameScreen } from '@ui/features/auth/screens/SignInNameScreen';
import { SignInPasswordScreen } from '@ui/features/auth/screens/SignInPasswordScreen';
import { SignInScreen } from '@ui/features/auth/screens/SignInScreen';
import { GlobalRankingScreen } from '@ui/features/challenge/screens/GlobalRankingScreen';
import { CalendarScreen } from '@ui/features/matches/screens/CalendarScreen';
import { FavouriteTeamScreen } from '@ui/features/matches/screens/FavouriteTeamScreen';
import { MatchDetailScreen } from '@ui/features/matches/screens/MatchDetailScreen';
import { CreatePartyScreen } from '@ui/features/parties/screens/CreatePartyScreen';
import { InviteScreen } from '@ui/features/parties/screens/InviteScreen';
import { JoinPartyScreen } from '@ui/features/parties/screens/JoinPartyScreen';
import { LeaderboardScreen } from '@ui/features/parties/screens/LeaderboardScreen';
import { ManagePartyScreen } from '@ui/features/parties/screens/ManagePartyScreen';
import { MemberPredictionsScreen } from '@ui/features/parties/screens/MemberPredictionsScreen';
import { RenamePartyScreen } from '@ui/features/parties/screens/RenamePartyScreen';
import { PredictBatchScreen } from '@ui/features/predictions/screens/PredictBatchScreen';
import { PredictSingleScreen } from '@ui/features/predictions/screens/PredictSingleScreen';
import { AccountScreen } from '@ui/features/settings/screens/AccountScreen';
import { ChooseTeamScreen } from '@ui/features/settings/screens/ChooseTeamScreen';
import { LanguageScreen } from '@ui/features/settings/screens/LanguageScreen';
import { MenuScreen } from '@ui/features/settings/screens/MenuScreen';
import { StandingsScreen } from '@ui/features/standings/screens/StandingsScreen';
import type { RouteParams } from '@ui/shared/routes';
import { useTheme } from '@ui/shared/theme/useTheme';

import { DEEP_LINKS } from './deepLinks';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootStack(): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useAppData().services;
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      return notifier.onPress(matchId =>
        navigationRef.navigate('MatchDetail', { matchId }, { pop: true }),
      );
    }
  }, [isReady, navigationRef, notifier]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={DEEP_LINKS}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, title: t('common.appName') }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen
          name="MatchDetail"
          component={MatchDetailScreen}
          getId={({ params }) => params.matchId}
        />
        <Stack.Screen name="Calendar" component={CalendarScreen} />
        <Stack.Screen name="Standings" component={StandingsScreen} />
        <Stack.Screen name="FavouriteTeam" component={FavouriteTeamScreen} />
        <Stack.Screen name="Menu" component={MenuScreen} />
        <Stack.Screen name="ChooseTeam" component={ChooseTeamScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="SignInPassword" component={SignInPasswordScreen} />
        <Stack.Group screenLayout={({ children }) => <RequireSignIn>{children}</RequireSignIn>}>
          <Stack.Screen name="SignInName" component={SignInNameScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
          <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
          <Stack.Screen name="PredictSingle" component={PredictSingleScreen} />
          <Stack.Screen name="PredictBatch" component={PredictBatchScreen} />
          <Stack.Screen name="GlobalRanking" component={GlobalRankingScreen} />
          <Stack.Screen name="CreateParty" component={CreatePartyScreen} />
          <Stack.Screen name="RenameParty" component={RenamePartyScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
          <Stack.Screen name="ManageParty" component={ManagePartyScreen} />
          <Stack.Screen name="MemberPredictions" component={MemberPredictionsScreen} />
          <Stack.Screen
            name="JoinParty"
            component={JoinPartyScreen}
            getId={({ params }) => params?.code}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}
