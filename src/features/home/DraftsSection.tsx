import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, ListRow, useConfirm, useToast } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useMemberContext } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';
import { discardDraft } from '@/sync/drafts';

import { listUnfinishedForms, type UnfinishedForm } from './queries';

const TITLED_ROUTES = [
  'VisitForm',
  'BillForm',
  'ReceivePayment',
  'FarmerForm',
  'CycleForm',
  'ConsultancyForm',
  'TemplateForm',
  'ProductForm',
  'ClinicForm',
] as const;

/** These screens hold their form in a sheet, and share the title of the equivalent full screen. */
const SHEET_TITLE_ROUTES: Partial<Record<string, (typeof TITLED_ROUTES)[number]>> = {
  BillDetail: 'ReceivePayment',
  Catalog: 'ProductForm',
};

interface DraftRowProps {
  form: UnfinishedForm;
  hasDivider: boolean;
}

function DraftRow({ form, hasDivider }: DraftRowProps): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const format = useFormat();
  const today = useToday();
  const titledRoute =
    SHEET_TITLE_ROUTES[form.routeName] ??
    TITLED_ROUTES.find((routeName) => routeName === form.routeName);
  const title = t(`home.drafts.titles.${titledRoute ?? 'other'}`);
  const name = joinParts([title, form.subject]);
  const date = format.formatRelativeDate(getLocalDate(form.updatedAt), today);

  async function requestDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('home.drafts.discardTitle'),
      message: t('home.drafts.discardMessage', { name }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardDraft(context, form.draftKey);
    showToast(t('home.drafts.discarded'));
  }

  return (
    <ListRow
      icon="pencil-outline"
      tone="warning"
      title={title}
      subtitle={joinParts([form.subject, `${date}, ${format.formatTime(form.updatedAt)}`])}
      accessibilityLabel={t('home.drafts.continue', { name })}
      hasDivider={hasDivider}
      action={
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={t('home.drafts.discard', { name })}
          onPress={requestDiscard}
        />
      }
      onPress={() => navigation.dispatch(CommonActions.navigate(form.routeName, form.params))}
    />
  );
}

/** Lists the forms that were open when the app was closed. */
export function DraftsSection(): ReactElement | null {
  const { data: forms } = useLocalQuery(listUnfinishedForms);
  if (!forms?.length) return null;
  return (
    <Card className="py-0.5">
      {forms.map((form, index) => (
        <DraftRow key={form.draftKey} form={form} hasDivider={index < forms.length - 1} />
      ))}
    </Card>
  );
}
