import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@ui/shared/routes';

/** The next step of an empty state that waits for matches. */
export function useCalendarAction(): { label: string; onPress(): void } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return { label: t('now.openCalendar'), onPress: () => navigation.navigate('Calendar') };
}
