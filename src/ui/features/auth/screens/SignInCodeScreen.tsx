import { type ReactNode, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { useAppData } from '@data/appData';
import { useCodeSignIn, useRequestCode, useUserId } from '@data/queries/session';
import { useServerTime } from '@data/stores/useServerTime';
import { CODE_RESEND_DELAY_SECONDS, SIGN_IN_CODE_LENGTH } from '@domain/textInput';
import { SECOND_MS } from '@domain/time';
import { Button } from '@ui/shared/components/Button';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { FormIntro } from '@ui/shared/components/FormIntro';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { TextButton } from '@ui/shared/components/TextButton';
import { Typography } from '@ui/shared/components/Typography';
import { formatError } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import type { ScreenProps } from '@ui/shared/routes';

import { CodeInput } from '../components/CodeInput';
import { useFinishSignIn } from '../hooks/useFinishSignIn';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email, next } = route.params;
  const { t } = useTranslation();
  const signIn = useCodeSignIn();
  const finishSignIn = useFinishSignIn();
  const isSignedIn = useUserId() !== null;
  const [code, setCode] = useState('');

  function changeCode(nextCode: string): void {
    if (signIn.isPending) {
      return;
    }
    setCode(nextCode);
    signIn.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      signIn.mutate(
        { email, code: nextCode },
        {
          onSuccess: ({ isNewAccount }) =>
            finishSignIn(isNewAccount ? { name: 'SignInName', params: { next } } : next),
          onError: () => setCode(''),
        },
      );
    }
  }

  return (
    <Screen>
      <ScrollBody isForm>
        <FormIntro
          icon="email-fast-outline"
          title={t('signIn.codeTitle')}
          message={
            <Trans
              i18nKey="signIn.codeHint"
              components={{ email: <Typography variant="strong">{email}</Typography> }}
            />
          }
        />
        <CodeInput code={code} hasError={signIn.isError} onChange={changeCode} />
        <ErrorText message={formatError(t, signIn.error)} />
        <ResendButton email={email} />
        {!isSignedIn && (
          <Button
            variant="secondary"
            label={t(signIn.isPending ? 'common.loading' : 'signIn.usePassword')}
            isBusy={signIn.isPending}
            onPress={() => navigation.navigate('SignInPassword', { email, next }, { pop: true })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

function ResendButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { clock } = useAppData();
  const request = useRequestCode();
  const [sentAtMs, setSentAtMs] = useState(clock.getNowMs);
  const remainingSeconds = useServerTime(nowMs =>
    Math.max(0, CODE_RESEND_DELAY_SECONDS - Math.floor(Math.abs(nowMs - sentAtMs) / SECOND_MS)),
  );
  const time = `0:${String(remainingSeconds).padStart(2, '0')}`;

  return (
    <>
      <TextButton
        label={remainingSeconds > 0 ? t('signIn.resendIn', { time }) : t('signIn.resend')}
        isDisabled={remainingSeconds > 0 || request.isPending}
        onPress={() =>
          request.mutate({ email, language }, { onSuccess: () => setSentAtMs(clock.getNowMs()) })
        }
      />
      <ErrorText message={formatError(t, request.error)} />
    </>
  );
}
