import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Match } from '@data/api/generated/types.gen';
import { useAppData } from '@data/appData';
import { usePreference } from '@data/queries/profile';
import { isLive } from '@domain/match';
import { MAX_HORN_VOLUME } from '@domain/preferences';
import { countTeamGoals } from '@domain/schedule';
import { Icon } from '@ui/shared/components/Icon';
import { PopOnChange } from '@ui/shared/components/PopOnChange';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { Touchable } from '@ui/shared/components/Touchable';
import { RADII, SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

const BUTTON_SIZE = 64;
const PULSE_COUNT = 12;

/** Scrolling content with the horn floating above it, once the user has a favourite team. */
export function HornScrollBody({
  matches,
  children,
}: PropsWithChildren<{ matches: Match[] }>): ReactNode {
  const teamId = usePreference('favouriteTeamId');
  return (
    <>
      <ScrollBody>
        {children}
        {teamId !== null && <View style={styles.spacer} />}
      </ScrollBody>
      {teamId !== null && (
        <HornButton
          key={teamId}
          liveGoalCount={countTeamGoals(matches.filter(isLive), teamId).scored}
        />
      )}
    </>
  );
}

function HornButton({ liveGoalCount }: { liveGoalCount: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const showToast = useShowToast();
  const { services, settingsStore } = useAppData();
  const increaseCount = useIncreaseCount(liveGoalCount);

  function playHorn(): void {
    const { hornVolume } = settingsStore.getState();
    if (hornVolume === 0) {
      showToast({ icon: 'volume-off', title: t('now.hornMuted') });
    } else {
      void services.hornPlayer.playHorn(hornVolume / MAX_HORN_VOLUME);
    }
  }

  const buttonColors = {
    backgroundColor: colors.horn,
    boxShadow: `0 6px 20px ${colors.hornShadow}`,
  };
  return (
    <View style={[styles.container, { bottom: SPACING.lg + insets.bottom }]}>
      <PopOnChange value={increaseCount} repeatCount={PULSE_COUNT}>
        <Touchable
          role="button"
          label={t('now.playHorn')}
          onPress={playHorn}
          style={[styles.button, buttonColors]}
        >
          <Icon name="bugle" size="lg" color="onHorn" />
        </Touchable>
      </PopOnChange>
    </View>
  );
}

/** How often `value` has risen. A disallowed goal or the final whistle lowers it. */
function useIncreaseCount(value: number): number {
  const [state, setState] = useState({ value, increaseCount: 0 });
  if (value !== state.value) {
    setState({ value, increaseCount: state.increaseCount + (value > state.value ? 1 : 0) });
  }
  return state.increaseCount;
}

const styles = StyleSheet.create({
  spacer: { height: BUTTON_SIZE },
  container: { position: 'absolute', right: SPACING.lg },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADII.round,
    alignItems: 'center',
  },
});
