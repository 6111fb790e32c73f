import type { Language, LanguageSetting, ProfileChanges } from '@data/api/generated/types.gen';

/** The settings that are stored on the device and, for a player, in the profile. */
export type Preferences = Required<Omit<ProfileChanges, 'displayName'>>;

export const DEFAULT_PREFERENCES: Preferences = {
  favouriteTeamId: null,
  language: 'auto',
  alertScope: 'favourite',
  alertKickoff: true,
  alertGoal: true,
  alertFullTime: true,
};

export const LANGUAGES: Language[] = ['en', 'es', 'nl'];
export const MAX_HORN_VOLUME = 10;

export function selectPreferences(profile: Preferences): Preferences {
  const { favouriteTeamId, language, alertScope, alertKickoff, alertGoal, alertFullTime } = profile;
  return { favouriteTeamId, language, alertScope, alertKickoff, alertGoal, alertFullTime };
}

export function enablesAlerts(previous: Preferences, next: Preferences): boolean {
  const names = [
    'favouriteTeamId',
    'alertScope',
    'alertKickoff',
    'alertGoal',
    'alertFullTime',
  ] as const;
  return (
    next.alertScope !== 'off' && names.some(name => next[name] && next[name] !== previous[name])
  );
}

export function resolveLanguage(setting: LanguageSetting, deviceLanguageCodes: string[]): Language {
  return [setting, ...deviceLanguageCodes].find(isLanguage) ?? 'en';
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}
