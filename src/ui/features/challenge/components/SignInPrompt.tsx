import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EXACT_HIT_POINTS, RESULT_HIT_POINTS } from '@domain/prediction';
import { Button } from '@ui/shared/components/Button';
import { ListCard } from '@ui/shared/components/Card';
import { Column } from '@ui/shared/components/Flex';
import { HeroCard } from '@ui/shared/components/HeroCard';
import { Icon } from '@ui/shared/components/Icon';
import { ListItem } from '@ui/shared/components/ListItem';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { Footnote, Section } from '@ui/shared/components/Section';
import { Tile } from '@ui/shared/components/Tile';
import { Typography } from '@ui/shared/components/Typography';
import { useBreakpoints } from '@ui/shared/hooks/useBreakpoints';
import { formatSigned } from '@ui/shared/i18n/formatText';
import { useAppNavigation } from '@ui/shared/routes';
import { type Tone, TONES } from '@ui/shared/theme/colors';
import { RADII, SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

export function SignInPrompt(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const navigation = useAppNavigation();
  const haloStyle = [styles.halo, { backgroundColor: colors.heroTint }];

  return (
    <ScrollBody>
      <HeroCard gap="lg">
        <Column align="center" gap="md">
          <View style={haloStyle}>
            <View style={haloStyle}>
              <Icon name="trophy" size="xl" color="horn" />
            </View>
          </View>
          <Typography
            role="heading"
            variant={isNarrow ? 'title' : 'headline'}
            color="onHero"
            align="center"
          >
            {t('challenge.headline')}
          </Typography>
          <Typography color="onHeroMuted" align="center">
            {t('challenge.signInHint')}
          </Typography>
        </Column>
        <Button
          variant="onHero"
          label={t('challenge.signIn')}
          onPress={() => navigation.navigate('SignIn', {})}
        />
      </HeroCard>
      <Section title={t('challenge.rulesTitle')}>
        <ListCard>
          <ListItem
            leading={<PointsTile points={EXACT_HIT_POINTS} tone="accent" />}
            title={t('challenge.exactRule')}
            subtitle={t('challenge.exactExample')}
          />
          <ListItem
            leading={<PointsTile points={RESULT_HIT_POINTS} tone="primary" />}
            title={t('challenge.resultRule')}
            subtitle={t('challenge.resultExample')}
          />
        </ListCard>
      </Section>
      <Footnote>{t('challenge.extraTimeRule')}</Footnote>
    </ScrollBody>
  );
}

function PointsTile({ points, tone }: { points: number; tone: Tone }): ReactNode {
  return (
    <Tile tone={tone}>
      <Typography variant="number" color={TONES[tone].foreground}>
        {formatSigned(points)}
      </Typography>
    </Tile>
  );
}

const styles = StyleSheet.create({
  halo: { padding: SPACING.lg, borderRadius: RADII.round },
});
