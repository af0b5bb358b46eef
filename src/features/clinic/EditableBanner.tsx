import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, useConfirm, useToast } from '@/components';
import { useMemberContext } from '@/session/hooks';

import { ClinicBanner } from './ClinicBanner';
import { setClinicLogo } from './commands';
import type { ClinicSettings } from './queries';

/** The banner of an admin, whose logo opens the actions that pick, replace and remove it. */
export function EditableBanner(settings: ClinicSettings): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function pickLogo(): Promise<void> {
    const file = await context.services.imagePicker.pickLogo();
    if (file === null) return;
    await setClinicLogo(context, file);
    showToast(t('clinic.logo.saved'));
  }

  async function removeLogo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('clinic.logo.removeTitle'),
      message: t('clinic.logo.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await setClinicLogo(context, null);
    showToast(t('clinic.logo.removed'));
  }

  return (
    <>
      <ClinicBanner
        {...settings}
        onPressLogo={settings.clinic.logoUrl === null ? pickLogo : () => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('clinic.logo.title')}
        actions={[
          { label: t('clinic.logo.replace'), icon: 'image-outline', onPress: pickLogo },
          {
            label: t('clinic.logo.remove'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: removeLogo,
          },
        ]}
      />
    </>
  );
}
