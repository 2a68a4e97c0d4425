import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/primitives/button';

/** The button of an empty state, which leads back to the Programs tab. */
export function useChooseProgram(): ButtonProps {
  const { t } = useTranslation('programs');
  const { dispatch } = useNavigation();
  return {
    label: t('player.choose'),
    onPress: () => dispatch(StackActions.popTo('Tabs', { screen: 'Programs' })),
  };
}
