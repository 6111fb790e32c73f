import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvitationList, RejectedInvitation } from '@data/api/generated/types.gen';
import { useSendInvitations } from '@data/queries/parties';
import {
  parseAddressList,
  isCompleteAddress,
  MAX_INVITATIONS_PER_REQUEST,
  isAddressListComplete,
} from '@domain/emailAddresses';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { formatError } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';

export type AddressEntry = { address: string; errorMessage: string | undefined };

export type InvitationForm = {
  entries: AddressEntry[];
  text: string;
  canSend: boolean;
  sendableCount: number;
  isSending: boolean;
  errorMessage: string | undefined;
  changeText(text: string): void;
  commitText(): void;
  removeAddress(address: string): void;
  sendInvitations(): void;
};

export function useInvitationForm(partyId: string): InvitationForm {
  const { t } = useTranslation();
  const { language } = useLocale();
  const showToast = useShowToast();
  const sendMutation = useSendInvitations(partyId);
  const [addresses, setAddresses] = useState<string[]>([]);
  const [text, setText] = useState('');
  const [rejections, setRejections] = useState<RejectedInvitation[]>([]);

  function mergeAddresses(listText: string): string[] {
    return [...new Set([...addresses, ...parseAddressList(listText)])];
  }

  function getAddressError(email: string): string | undefined {
    const rejection = rejections.find(item => item.email === email);
    if (rejection) {
      return `${email}: ${t(`errors.${rejection.code}`)}`;
    }
    return isCompleteAddress(email) ? undefined : t('invite.incomplete', { email });
  }

  function addAddresses(listText: string): void {
    setAddresses(mergeAddresses(listText));
    setText('');
  }

  const sendableAddresses = mergeAddresses(text)
    .filter(address => !getAddressError(address))
    .slice(0, MAX_INVITATIONS_PER_REQUEST);

  function handleResult({ invitations, rejected }: InvitationList): void {
    const invitedAddresses = sendableAddresses.filter(
      address => !rejected.some(({ email }) => email === address),
    );
    setAddresses(current => current.filter(address => !invitedAddresses.includes(address)));
    setRejections(current => [...current, ...rejected]);
    if (invitations.length > 0) {
      showToast({
        icon: 'email-check-outline',
        title: t('invite.sent', { count: invitations.length }),
      });
    }
  }

  return {
    entries: addresses.map(address => ({ address, errorMessage: getAddressError(address) })),
    text,
    canSend: sendableAddresses.length > 0 || text.trim() !== '',
    sendableCount: sendableAddresses.length,
    isSending: sendMutation.isPending,
    errorMessage: formatError(t, sendMutation.error),
    changeText: nextText =>
      isAddressListComplete(text, nextText) ? addAddresses(nextText) : setText(nextText),
    commitText: () => addAddresses(text),
    removeAddress(removedAddress) {
      setAddresses(addresses.filter(address => address !== removedAddress));
      setRejections(rejections.filter(({ email }) => email !== removedAddress));
      if (sendMutation.isError) {
        sendMutation.reset();
      }
    },
    sendInvitations() {
      addAddresses(text);
      if (sendableAddresses.length > 0) {
        sendMutation.mutate({ emails: sendableAddresses, language }, { onSuccess: handleResult });
      }
    },
  };
}
