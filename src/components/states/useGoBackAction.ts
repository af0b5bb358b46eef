import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '../controls/Button';

/** The action of an empty state on a screen that has nothing else to offer. */
export function useGoBackAction(): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { label: t('common.goBack'), onPress: () => navigation.goBack() };
}
