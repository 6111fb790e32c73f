import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@data/queries/connection';

import { Footnote } from './Section';

/** Says why the actions beside it are disabled. */
export function OfflineNote(): ReactNode {
  const { t } = useTranslation();
  return useIsOffline() && <Footnote>{t('connection.needed')}</Footnote>;
}
