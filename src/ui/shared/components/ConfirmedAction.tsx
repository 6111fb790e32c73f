import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mutation } from '@data/queries/session';
import { formatError } from '@ui/shared/i18n/formatText';

import { ConfirmDialog } from './ConfirmDialog';
import { ErrorText } from './ErrorText';

type ConfirmedActionProps = {
  title: string;
  message: string;
  confirmLabel: string;
  details?: ReactNode;
  isConfirmDisabled?: boolean;
  mutation: Mutation;
  onSuccess?(): void;
  /** Renders the control that opens the dialog. */
  children(openDialog: () => void): ReactNode;
};

/** Runs a destructive `mutation` once the user has confirmed it, and shows its failure. */
export function ConfirmedAction({
  details,
  mutation,
  onSuccess,
  children,
  ...dialogProps
}: ConfirmedActionProps): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog(): void {
    mutation.reset();
    setIsDialogOpen(true);
  }

  function handleSuccess(): void {
    setIsDialogOpen(false);
    onSuccess?.();
  }

  return (
    <>
      {children(openDialog)}
      {isDialogOpen && (
        <ConfirmDialog
          {...dialogProps}
          isBusy={mutation.isPending}
          onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
          onClose={() => setIsDialogOpen(false)}
        >
          {details}
          <ErrorText message={formatError(t, mutation.error)} />
        </ConfirmDialog>
      )}
    </>
  );
}
