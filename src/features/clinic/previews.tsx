import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components';
import { formatContactLine } from '@/documents/page';
import { getDefaultReminderTemplate } from '@/documents/reminderText';
import { formatBillNumber } from '@/domain/billNumbers';
import { createTint, getLegibleColor } from '@/domain/colors';
import type { Language, MinorUnits } from '@/domain/records';
import { fillReminderTemplate } from '@/domain/reminders';
import { useToday } from '@/hooks/useToday';
import { createFormatter } from '@/i18n/formatter';

import { ClinicLogo } from './ClinicLogo';
import type { ClinicSettings } from './queries';

export const EXAMPLE_AMOUNT: MinorUnits = 1170_00;

function PreviewFrame({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2 rounded-card bg-field p-3">
      <Text variant="caption" color="secondary" className="px-1">
        {label}
      </Text>
      {children}
    </View>
  );
}

export function PdfHeaderPreview({ clinic, logoDataUri }: ClinicSettings): ReactElement {
  const { t } = useTranslation();
  const { name, primaryColor } = clinic;
  const brandTextStyle = { color: getLegibleColor(primaryColor) };
  const contactLine = formatContactLine(clinic);
  return (
    <PreviewFrame label={t('clinic.preview.pdfHeader')}>
      <View className="gap-2.5 rounded-lg border border-outline bg-surface p-3">
        <View className="flex-row items-center gap-2.5">
          <ClinicLogo name={name} color={primaryColor} logoDataUri={logoDataUri} size="small" />
          <View className="flex-1">
            <Text variant="strong" weight="bold" style={brandTextStyle}>
              {name}
            </Text>
            {contactLine ? (
              <Text variant="caption" weight="regular" color="secondary">
                {contactLine}
              </Text>
            ) : null}
          </View>
        </View>
        <View className="h-[3px]" style={{ backgroundColor: primaryColor }} />
        <View
          className="flex-row justify-between px-2 py-1"
          style={{ backgroundColor: createTint(primaryColor) }}
        >
          <Text variant="caption" style={brandTextStyle}>
            {t('documents.bill.description')}
          </Text>
          <Text variant="caption" style={brandTextStyle}>
            {t('documents.bill.amount')}
          </Text>
        </View>
      </View>
    </PreviewFrame>
  );
}

interface ReminderPreviewProps extends Pick<ClinicSettings, 'clinic'> {
  language: Language;
  template: string;
}

/** The message as a farmer who reads `language` receives it, for an example bill. */
export function ReminderPreview({
  clinic,
  language,
  template,
}: ReminderPreviewProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const format = createFormatter({ language, currency: clinic.currency });
  const message = fillReminderTemplate(template.trim() || getDefaultReminderTemplate(language), {
    farmer: t('clinic.preview.exampleFarmer', { lng: language }),
    billNo: formatBillNumber(clinic.billPrefix, clinic.nextBillNo),
    balance: format.formatMoney(EXAMPLE_AMOUNT),
    dueDate: format.formatDate(today),
    upiId: clinic.upiId,
  });
  return (
    <PreviewFrame label={t('clinic.preview.reminder')}>
      <View className="max-w-[94%] self-end rounded-card rounded-tr border border-primary-soft bg-primary-tint px-3.5 py-2.5">
        <Text>{message}</Text>
      </View>
    </PreviewFrame>
  );
}
