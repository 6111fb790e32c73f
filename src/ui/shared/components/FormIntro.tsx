import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@ui/shared/theme/metrics';

import { useAppSize } from './AppSizeProvider';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';
import { Typography } from './Typography';

const MIN_HEIGHT_WITH_ICON = 780;

type FormIntroProps = { icon: IconName; title: string; message: ReactNode };

export function FormIntro({ icon, title, message }: FormIntroProps): ReactNode {
  // On a small screen the keyboard leaves no room for the icon above the field.
  const isShort = useAppSize().height < MIN_HEIGHT_WITH_ICON;
  return (
    <>
      {!isShort && (
        <View style={styles.icon}>
          <Tile tone="primary" isLarge>
            <Icon name={icon} size="lg" color="primary" />
          </Tile>
        </View>
      )}
      <Column>
        <Typography role="heading" variant={isShort ? 'title' : 'headline'}>
          {title}
        </Typography>
        <Typography color="muted">{message}</Typography>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: SPACING.sm },
});
