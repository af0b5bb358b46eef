import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, LanguageChips, SectionHeader, ValueRow } from '@/components';
import { formatBillNumber } from '@/domain/billNumbers';
import { formatPhone } from '@/domain/phones';
import { REMINDER_TEMPLATE_FIELDS } from '@/domain/reminders';
import { useLanguage } from '@/i18n/language';
import type { RootRoutes } from '@/navigation/routes';
import { useIsAdmin } from '@/session/hooks';

import { PdfHeaderPreview, ReminderPreview } from './previews';
import type { ClinicSettings } from './queries';

function EditableHeader({ params }: { params: RootRoutes['ClinicForm'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editAction = {
    label: t('common.edit'),
    icon: 'pencil-outline',
    accessibilityLabel: t(`clinic.${params.section}.edit`),
    onPress: () => navigation.navigate('ClinicForm', params),
  } as const;
  return (
    <SectionHeader
      title={t(`clinic.${params.section}.title`)}
      action={useIsAdmin() ? editAction : undefined}
    />
  );
}

export function ProfileSection(settings: ClinicSettings): ReactElement {
  const { t } = useTranslation();
  const { address, phone, primaryColor } = settings.clinic;
  return (
    <View className="gap-2">
      <EditableHeader params={{ section: 'profile' }} />
      <Card>
        <ValueRow label={t('clinic.profile.address')} value={address || t('clinic.notSet')} />
        <ValueRow
          label={t('clinic.profile.phone')}
          value={formatPhone(phone) || t('clinic.notSet')}
        />
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <ValueRow label={t('clinic.profile.color')} value={primaryColor} />
          </View>
          <View
            className="h-5 w-5 rounded-full border border-outline"
            style={{ backgroundColor: primaryColor }}
          />
        </View>
      </Card>
      <PdfHeaderPreview {...settings} />
    </View>
  );
}

export function BillingSection({ clinic }: ClinicSettings): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <EditableHeader params={{ section: 'billing' }} />
      <Card>
        <ValueRow
          label={t('clinic.billing.nextBill')}
          value={formatBillNumber(clinic.billPrefix, clinic.nextBillNo)}
        />
        <ValueRow label={t('clinic.billing.currency')} value={clinic.currency} />
        <ValueRow label={t('clinic.billing.upiId')} value={clinic.upiId || t('clinic.notSet')} />
      </Card>
    </View>
  );
}

export function ReminderSection({ clinic }: ClinicSettings): ReactElement {
  const [language, setLanguage] = useState(useLanguage());
  return (
    <View className="gap-1">
      <EditableHeader params={{ section: 'reminder', language }} />
      <LanguageChips value={language} onChange={setLanguage} />
      <ReminderPreview
        clinic={clinic}
        language={language}
        template={clinic[REMINDER_TEMPLATE_FIELDS[language]]}
      />
    </View>
  );
}
