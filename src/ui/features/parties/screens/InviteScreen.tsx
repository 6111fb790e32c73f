import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartyQuery } from '@data/queries/parties';
import { Button } from '@ui/shared/components/Button';
import { ConfirmDialog } from '@ui/shared/components/ConfirmDialog';
import { OnlineButton } from '@ui/shared/components/OnlineButton';
import { QueryView } from '@ui/shared/components/QueryView';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { ListSkeleton, Placeholder } from '@ui/shared/components/Skeleton';
import { Typography } from '@ui/shared/components/Typography';
import { type ScreenProps, useAppNavigation } from '@ui/shared/routes';
import { RADII, CONTROL_HEIGHT } from '@ui/shared/theme/metrics';

import { AddressField } from '../components/AddressField';
import { JoinCodeSection } from '../components/JoinCodeSection';
import { PendingInvitations } from '../components/PendingInvitations';
import { useInvitationForm } from '../hooks/useInvitationForm';

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>): ReactNode {
  const { partyId } = route.params;
  const { t } = useTranslation();
  const partyQuery = usePartyQuery(partyId);
  const form = useInvitationForm(partyId);
  const sendLabel =
    form.sendableCount > 0 ? t('invite.send', { count: form.sendableCount }) : t('invite.sendNone');

  return (
    <Screen
      title={
        partyQuery.data ? t('invite.title', { name: partyQuery.data.name }) : t('invite.action')
      }
      footer={
        form.canSend ? (
          <OnlineButton label={sendLabel} isBusy={form.isSending} onPress={form.sendInvitations} />
        ) : (
          <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      <QueryView query={partyQuery} skeleton={<InviteSkeleton />}>
        {party => (
          <ScrollBody>
            <Typography color="muted">
              {party.memberCount < party.memberLimit
                ? t('invite.hint', { count: party.memberLimit - party.memberCount })
                : t('errors.party_full')}
            </Typography>
            <AddressField form={form} />
            <PendingInvitations partyId={partyId} />
            <JoinCodeSection party={party} />
          </ScrollBody>
        )}
      </QueryView>
      <DiscardGuard hasUnsentInput={form.sendableCount > 0} />
    </Screen>
  );
}

function InviteSkeleton(): ReactNode {
  return (
    <>
      <Placeholder width="80%" height={14} />
      <Placeholder width="100%" height={CONTROL_HEIGHT} radius={RADII.control} />
      <ListSkeleton rowCount={2} />
    </>
  );
}

function DiscardGuard({ hasUnsentInput }: { hasUnsentInput: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsentInput, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        title={t('invite.discardTitle')}
        message={t('invite.discardHint')}
        confirmLabel={t('invite.discard')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    )
  );
}
