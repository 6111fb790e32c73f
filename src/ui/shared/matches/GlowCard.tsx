import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import type { Match } from '@data/api/generated/types.gen';
import { Card } from '@ui/shared/components/Card';
import type { FlexProps } from '@ui/shared/components/Flex';
import { useTheme } from '@ui/shared/theme/useTheme';

import { TEAM_CATALOG } from './teamCatalog';

type GlowCardProps = FlexProps & { teams: Pick<Match, 'homeTeamId' | 'awayTeamId'> };

/** A card with a radial gradient on each side, in the colour of that side's team. */
export function GlowCard({ teams, children, ...props }: GlowCardProps): ReactNode {
  return (
    <Card {...props}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 48" preserveAspectRatio="none">
          <Glow teamId={teams.homeTeamId} centerX={0} />
          <Glow teamId={teams.awayTeamId} centerX={100} />
        </Svg>
      </View>
      {children}
    </Card>
  );
}

function Glow({ teamId, centerX }: { teamId: string | null; centerX: number }): ReactNode {
  const { colors, glowOpacity } = useTheme();
  const gradientId = useId();
  const color = (teamId && TEAM_CATALOG[teamId]?.color) ?? colors.divider;
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx={centerX} cy={14} r={62} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={color} stopOpacity={glowOpacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={48} fill={`url(#${gradientId})`} />
    </>
  );
}
