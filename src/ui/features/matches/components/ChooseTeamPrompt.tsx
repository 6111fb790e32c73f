import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@ui/shared/components/StateView';
import { useAppNavigation } from '@ui/shared/routes';

export function ChooseTeamPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateView
      icon="star-outline"
      title={t('team.promptTitle')}
      message={t('team.promptHint')}
      action={{ label: t('team.choose'), onPress: () => navigation.navigate('ChooseTeam') }}
    />
  );
}
