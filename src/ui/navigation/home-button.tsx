import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';

import { Button, type ButtonProps } from '../controls/button';
import { goHome } from './navigation';

export function HomeButton(props: Partial<ButtonProps>): ReactElement {
  const { t } = useTranslation();
  return <Button testID="home" label={t('common.home')} onPress={goHome} {...props} />;
}
