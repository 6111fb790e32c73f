import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserId } from '@data/queries/session';
import { Button } from '@ui/shared/components/Button';
import { HeroMessage } from '@ui/shared/components/HeroMessage';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { useAppNavigation } from '@ui/shared/routes';

/** Replaces a private screen that a link or an ended sign-in has left without a user. */
export function RequireSignIn({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useUserId();
  if (userId !== null) {
    return <Fragment key={userId}>{children}</Fragment>;
  }
  return (
    <Screen>
      <ScrollBody>
        <HeroMessage icon="trophy" title={t('signIn.required')} message={t('signIn.requiredHint')}>
          <Button
            variant="onHero"
            label={t('signIn.title')}
            onPress={() => navigation.navigate('SignIn', {})}
          />
        </HeroMessage>
      </ScrollBody>
    </Screen>
  );
}
