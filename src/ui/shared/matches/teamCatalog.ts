import catalog from '@assets/teams.json';
import type { Language } from '@data/api/generated/types.gen';

/** The flag colour and the names of every FIFA member, by team id. */
export const TEAM_CATALOG: Record<string, Record<Language | 'color', string>> = catalog;
