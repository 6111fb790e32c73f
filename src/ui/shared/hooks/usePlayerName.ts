import { useTranslation } from 'react-i18next';

import type { RankingRow } from '@data/api/generated/types.gen';
import { useUserId } from '@data/queries/session';

/** The user's own name reads "You". */
export function usePlayerName(player: Pick<RankingRow, 'userId' | 'displayName'>): {
  name: string;
  isOwnRow: boolean;
} {
  const { t } = useTranslation();
  const isOwnRow = player.userId === useUserId();
  return { name: isOwnRow ? t('common.you') : player.displayName, isOwnRow };
}
