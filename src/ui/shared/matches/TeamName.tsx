import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography, type TypographyProps } from '@ui/shared/components/Typography';
import { useBreakpoints } from '@ui/shared/hooks/useBreakpoints';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';

// The longest word that fits beside a flag and a score on a narrow screen.
const MAX_NARROW_WORD_LENGTH = 10;

type TeamNameProps = TypographyProps & { teamId: string | null; maxWordLength?: number };

/** Wraps to two lines, and falls back to the team's code where a word would have to break. */
export function TeamName({
  teamId,
  maxWordLength = MAX_NARROW_WORD_LENGTH,
  variant,
  ...props
}: TeamNameProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isNarrow, isVeryNarrow } = useBreakpoints();
  const name = useLocale().getTeamName(teamId);
  const hasLongWord = name.split(/[ -]/).some(word => word.length > maxWordLength);
  return (
    <Typography
      variant={isCompact ? 'captionStrong' : variant}
      color={teamId === null ? 'muted' : 'text'}
      numberOfLines={2}
      {...props}
    >
      {isVeryNarrow || (isNarrow && hasLongWord) ? (teamId ?? t('match.undecidedShort')) : name}
    </Typography>
  );
}
