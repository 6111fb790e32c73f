import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppData } from '@data/appData';
import { useUserId } from '@data/queries/session';
import { HeaderBanner } from '@ui/shared/components/Banner';
import { useAppNavigation } from '@ui/shared/routes';

/** Appears when the server has ended a sign-in while edits were still queued. */
export function SignedOutEditBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedIn = useUserId() !== null;
  const editCount = useStore(
    useAppData().predictionQueue.store,
    state => state.edits.filter(edit => edit.userId === state.lastUserId).length,
  );
  if (isSignedIn || editCount === 0) {
    return null;
  }
  return (
    <HeaderBanner
      icon="account-alert-outline"
      text={t('prediction.signInToSend', { count: editCount })}
      action={{ label: t('signIn.title'), onPress: () => navigation.navigate('SignIn', {}) }}
    />
  );
}
