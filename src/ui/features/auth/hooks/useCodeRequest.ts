import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@data/api/ApiError';
import { useRequestCode } from '@data/queries/session';
import { CODE_RESEND_DELAY_SECONDS } from '@domain/textInput';
import { formatError } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { type NextRoute, useAppNavigation } from '@ui/shared/routes';

type CodeRequest = {
  isPending: boolean;
  errorMessage: string | undefined;
  requestCode(email: string, next?: NextRoute): void;
};

/** Requests a code and opens the screen on which to enter it. */
export function useCodeRequest(): CodeRequest {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useAppNavigation();
  const request = useRequestCode();

  function requestCode(email: string, next?: NextRoute): void {
    request.mutate(
      { email, language },
      {
        onSettled(_result, error) {
          if (!error || wasCodeJustSent(error)) {
            navigation.navigate('SignInCode', { email, next }, { pop: true });
          }
        },
      },
    );
  }

  const errorMessage = wasCodeJustSent(request.error) ? undefined : formatError(t, request.error);
  return { isPending: request.isPending, errorMessage, requestCode };
}

/** A rate limit within CODE_RESEND_DELAY_SECONDS means that a valid code was just sent. */
function wasCodeJustSent(error: Error | null): boolean {
  return (
    hasErrorCode(error, 'rate_limited') && error.retryAfterSeconds <= CODE_RESEND_DELAY_SECONDS
  );
}
