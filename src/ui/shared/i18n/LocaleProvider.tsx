import { focusManager } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@data/api/generated/types.gen';
import { useAppData } from '@data/appData';
import { usePreference } from '@data/queries/profile';
import { useTeamsQuery } from '@data/queries/tournament';
import { useServerTime } from '@data/stores/useServerTime';
import { resolveLanguage } from '@domain/preferences';
import { createOffsetResolver } from '@domain/time';

import { createI18n } from './createI18n';
import { createDateFormatter, type DateFormatter, getDayIndex } from './dateFormatter';
import { createMatchFormatter, type MatchFormatter } from './matchFormatter';

export type Locale = DateFormatter & MatchFormatter & { language: Language };

const LocaleContext = createContext<Locale | null>(null);

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = useAppData().services;
  const [deviceLocale, setDeviceLocale] = useState(device.getLocale);
  useEffect(() => focusManager.subscribe(() => setDeviceLocale(device.getLocale())), [device]);
  const { languageCodes, timeZone, uses24HourClock } = deviceLocale;

  const language = resolveLanguage(usePreference('language'), languageCodes);
  const i18n = useMemo(() => createI18n(language), [language]);
  const getOffset = useMemo(() => createOffsetResolver(timeZone), [timeZone]);
  const todayIndex = useServerTime(nowMs => getDayIndex(nowMs, getOffset));
  const { data: teams } = useTeamsQuery();

  const locale = useMemo(
    () => ({
      language,
      ...createDateFormatter({ t: i18n.t, language, uses24HourClock, getOffset, todayIndex }),
      ...createMatchFormatter(i18n.t, language, teams ?? []),
    }),
    [getOffset, i18n, language, teams, todayIndex, uses24HourClock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) {
    throw new Error('useLocale was called outside LocaleProvider');
  }
  return locale;
}
