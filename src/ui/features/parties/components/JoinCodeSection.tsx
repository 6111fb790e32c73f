import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Party } from '@data/api/generated/types.gen';
import { useAppData } from '@data/appData';
import { useIsOffline } from '@data/queries/connection';
import { useDisableJoinCode, useReplaceJoinCode } from '@data/queries/parties';
import { buildJoinLink, formatJoinCode } from '@domain/joinCode';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { ConfirmedAction } from '@ui/shared/components/ConfirmedAction';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { Row } from '@ui/shared/components/Flex';
import { OfflineNote } from '@ui/shared/components/OfflineNote';
import { OnlineButton } from '@ui/shared/components/OnlineButton';
import { Footnote, Section } from '@ui/shared/components/Section';
import { Typography } from '@ui/shared/components/Typography';
import { formatError } from '@ui/shared/i18n/formatText';

export function JoinCodeSection({ party }: { party: Party }): ReactNode {
  const { t } = useTranslation();
  const createMutation = useReplaceJoinCode(party.id);
  return (
    <Section title={t('join.code')}>
      <Card>
        <Footnote>{t('join.ownerHint')}</Footnote>
        {party.joinCode === null ? (
          <>
            <OnlineButton
              variant="secondary"
              icon="ticket-confirmation-outline"
              label={t('join.create')}
              isBusy={createMutation.isPending}
              onPress={createMutation.mutate}
            />
            <ErrorText message={formatError(t, createMutation.error)} />
          </>
        ) : (
          <JoinCodeActions party={party} joinCode={party.joinCode} />
        )}
      </Card>
    </Section>
  );
}

function JoinCodeActions({ party, joinCode }: { party: Party; joinCode: string }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useAppData().services;
  const isOffline = useIsOffline();
  const mutations = {
    replace: useReplaceJoinCode(party.id),
    disable: useDisableJoinCode(party.id),
  };
  const code = formatJoinCode(joinCode);
  const message = t('join.shareMessage', { name: party.name, code, link: buildJoinLink(joinCode) });

  return (
    <>
      <Typography selectable variant="headline" align="center" style={styles.code}>
        {code}
      </Typography>
      <Button
        icon="share-variant-outline"
        label={t('join.share')}
        onPress={() => shareSheet.shareText(message)}
      />
      <Row wrap>
        {(['replace', 'disable'] as const).map(action => (
          <ConfirmedAction
            key={action}
            title={t(`join.${action}Title`)}
            message={t('join.invalidateHint')}
            confirmLabel={t(`join.${action}`)}
            mutation={mutations[action]}
          >
            {openDialog => (
              <Button
                isSmall
                fill
                variant="secondary"
                label={t(`join.${action}`)}
                isDisabled={isOffline}
                onPress={openDialog}
              />
            )}
          </ConfirmedAction>
        ))}
      </Row>
      <OfflineNote />
    </>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
