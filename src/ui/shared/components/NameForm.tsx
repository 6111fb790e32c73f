import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@data/queries/connection';
import type { Mutation } from '@data/queries/session';
import { hasValidLength, type LengthRange, normalizeName } from '@domain/textInput';
import { formatError } from '@ui/shared/i18n/formatText';

import { OnlineButton } from './OnlineButton';
import { type ScreenLayoutProps, Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { TextField } from './TextField';

type NameFormProps = PropsWithChildren<{
  title?: string;
  headerAction?: ScreenLayoutProps['headerAction'];
  fieldLabel: string;
  placeholder?: string;
  submitLabel: string;
  initialName?: string;
  length: LengthRange;
  mutation: Pick<Mutation, 'isPending' | 'error'>;
  onSubmit(name: string): void;
}>;

/** A screen that asks for one name. `children` introduce the field. */
export function NameForm({
  fieldLabel,
  placeholder,
  submitLabel,
  initialName = '',
  length,
  mutation,
  onSubmit,
  children,
  ...screenProps
}: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = normalizeName(text);
  const isValid = hasValidLength(name, length);

  function submitName(): void {
    setHasSubmitted(true);
    if (isValid && !mutation.isPending) {
      onSubmit(name);
    }
  }

  return (
    <Screen
      {...screenProps}
      footer={<OnlineButton label={submitLabel} isBusy={mutation.isPending} onPress={submitName} />}
    >
      <ScrollBody isForm>
        {children}
        <TextField
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          label={fieldLabel}
          placeholder={placeholder}
          value={text}
          onChangeText={setText}
          onSubmitEditing={isOffline ? undefined : submitName}
          errorMessage={
            hasSubmitted && !isValid
              ? t('common.lengthHint', length)
              : formatError(t, mutation.error)
          }
        />
      </ScrollBody>
    </Screen>
  );
}
