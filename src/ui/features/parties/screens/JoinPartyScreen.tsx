import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PartyPreview } from '@data/api/generated/types.gen';
import { useIsOffline } from '@data/queries/connection';
import { useJoinParty, usePreviewParty } from '@data/queries/parties';
import { JOIN_CODE_LENGTH, formatJoinCode, parseJoinCode } from '@domain/joinCode';
import { HeroMessage } from '@ui/shared/components/HeroMessage';
import { OnlineButton } from '@ui/shared/components/OnlineButton';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { Footnote } from '@ui/shared/components/Section';
import { TextField } from '@ui/shared/components/TextField';
import { Typography } from '@ui/shared/components/Typography';
import { formatError } from '@ui/shared/i18n/formatText';
import type { ScreenProps } from '@ui/shared/routes';

export function JoinPartyScreen({ navigation, route }: ScreenProps<'JoinParty'>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const linkedCode = parseJoinCode(route.params?.code ?? '');
  const [text, setText] = useState(formatJoinCode(linkedCode));
  const [isIncomplete, setIsIncomplete] = useState(false);
  const { mutate: previewParty, ...preview } = usePreviewParty();
  const joinMutation = useJoinParty();
  const code = parseJoinCode(text);

  useEffect(() => {
    if (linkedCode) {
      previewParty(linkedCode);
    }
  }, [linkedCode, previewParty]);

  function changeText(nextText: string): void {
    setText(nextText);
    setIsIncomplete(false);
    preview.reset();
    joinMutation.reset();
  }

  function findParty(): void {
    if (code.length === JOIN_CODE_LENGTH) {
      previewParty(code, { onSuccess: () => Keyboard.dismiss() });
    } else {
      setIsIncomplete(true);
    }
  }

  function joinParty(): void {
    joinMutation.mutate(code, {
      onSuccess: party => navigation.replace('Leaderboard', { partyId: party.id }),
    });
  }

  const action = preview.data
    ? {
        label: t(preview.data.isMember ? 'join.open' : 'join.confirm'),
        isBusy: joinMutation.isPending,
        onPress: joinParty,
      }
    : { label: t('join.find'), isBusy: preview.isPending, onPress: findParty };
  return (
    <Screen title={t('join.title')} footer={<OnlineButton {...action} />}>
      <ScrollBody isForm>
        {preview.data ? (
          <PartyPreviewCard party={preview.data} />
        ) : (
          <Typography color="muted">{t('join.hint')}</Typography>
        )}
        <TextField
          autoFocus={!linkedCode}
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="search"
          label={t('join.code')}
          placeholder="ABCDE-23456"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={isOffline ? undefined : findParty}
          errorMessage={
            isIncomplete
              ? t('join.incomplete')
              : formatError(t, preview.error ?? joinMutation.error)
          }
        />
      </ScrollBody>
    </Screen>
  );
}

function PartyPreviewCard({ party }: { party: PartyPreview }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <HeroMessage
        icon="account-group"
        title={party.name}
        message={t('common.members', { count: party.memberCount })}
      />
      <Footnote>{t(party.isMember ? 'join.alreadyMember' : 'join.question')}</Footnote>
    </>
  );
}
