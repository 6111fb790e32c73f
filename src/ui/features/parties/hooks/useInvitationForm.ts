import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvitationList, RejectedInvitation } from '@data/api/generated/types.gen';
import { useSendInvitations } from '@data/queries/parties';
import {
  isAddressListComplete,
  isCompleteAddress,
  MAX_INVITATIONS_PER_REQUEST,
  parseAddressList,
} from '@domain/textInput';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { formatError } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';

export type AddressEntry = { address: string; problem: string | undefined };

export type InvitationForm = {
  entries: AddressEntry[];
  text: string;
  isEmpty: boolean;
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
  const sending = useSendInvitations(partyId);
  const [addresses, setAddresses] = useState<string[]>([]);
  const [text, setText] = useState('');
  const [rejections, setRejections] = useState<RejectedInvitation[]>([]);

  function mergeAddresses(listText: string): string[] {
    return [...new Set([...addresses, ...parseAddressList(listText)])];
  }

  function describeProblem(email: string): string | undefined {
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
    .filter(address => !describeProblem(address))
    .slice(0, MAX_INVITATIONS_PER_REQUEST);

  function handleResult({ invitations, rejected }: InvitationList): void {
    const invitedAddresses = sendableAddresses.filter(
      address => !rejected.some(({ email }) => email === address),
    );
    setAddresses(current => current.filter(address => !invitedAddresses.includes(address)));
    setRejections(current => [...current, ...rejected]);
    showToast({
      icon: 'email-check-outline',
      title: t('invite.sent', { count: invitations.length }),
    });
  }

  return {
    entries: addresses.map(address => ({ address, problem: describeProblem(address) })),
    text,
    isEmpty: mergeAddresses(text).length === 0,
    sendableCount: sendableAddresses.length,
    isSending: sending.isPending,
    errorMessage: formatError(t, sending.error),
    changeText: nextText =>
      isAddressListComplete(text, nextText) ? addAddresses(nextText) : setText(nextText),
    commitText: () => addAddresses(text),
    removeAddress(removedAddress) {
      setAddresses(addresses.filter(address => address !== removedAddress));
      setRejections(rejections.filter(({ email }) => email !== removedAddress));
      if (sending.isError) {
        sending.reset();
      }
    },
    sendInvitations() {
      addAddresses(text);
      if (sendableAddresses.length > 0) {
        sending.mutate({ emails: sendableAddresses, language }, { onSuccess: handleResult });
      }
    },
  };
}
