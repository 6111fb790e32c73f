import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorText } from '@ui/shared/components/ErrorText';
import { Column, Row } from '@ui/shared/components/Flex';
import { Icon } from '@ui/shared/components/Icon';
import { TextField } from '@ui/shared/components/TextField';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { RADII, SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

import type { AddressEntry, InvitationForm } from '../hooks/useInvitationForm';

export function AddressField({ form }: { form: InvitationForm }): ReactNode {
  const { t } = useTranslation();
  const chips = form.entries.length > 0 && (
    <Row wrap style={styles.chips}>
      {form.entries.map(entry => (
        <AddressChip
          key={entry.address}
          entry={entry}
          onRemove={() => form.removeAddress(entry.address)}
        />
      ))}
    </Row>
  );

  return (
    <Column>
      <TextField
        // A single-line field would drop the line breaks of a pasted list.
        multiline
        isLabelHidden
        autoCapitalize="none"
        inputMode="email"
        submitBehavior="submit"
        label={t('invite.addresses')}
        placeholder={t(chips ? 'invite.addAnother' : 'signIn.emailPlaceholder')}
        leading={chips}
        value={form.text}
        onChangeText={form.changeText}
        onSubmitEditing={form.commitText}
        errorMessage={form.errorMessage}
      />
      {form.entries.map(({ address, errorMessage }) => (
        <ErrorText key={address} message={errorMessage} />
      ))}
    </Column>
  );
}

function AddressChip({ entry, onRemove }: { entry: AddressEntry; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = entry.errorMessage ? 'live' : 'text';
  return (
    <Touchable
      role="button"
      label={t('invite.removeAddress', { email: entry.address })}
      onPress={onRemove}
      style={styles.target}
    >
      <Row
        gap="xs"
        style={[
          styles.chip,
          { backgroundColor: entry.errorMessage ? colors.liveTint : colors.control },
        ]}
      >
        <Typography variant="label" color={color} numberOfLines={1}>
          {entry.address}
        </Typography>
        <Icon name="close" size="sm" color={color} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chips: { width: '100%', paddingTop: SPACING.sm, rowGap: 0 },
  target: { maxWidth: '100%' },
  chip: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.round },
});
