import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  IconButton,
  SyncTag,
  Tag,
  Text,
  Touchable,
  useConfirm,
  useToast,
} from '@/components';
import { canManageTemplate } from '@/domain/permissions';
import { joinParts } from '@/domain/text';
import { useCurrentMember, useMemberContext } from '@/session/hooks';

import { useEntryCountText } from '../useEntryCountText';
import { deleteTemplate } from './commands';
import type { TemplateRow } from './queries';

export function TemplateCard({ template }: { template: TemplateRow }): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const member = useCurrentMember();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const formatEntryCounts = useEntryCountText();
  const { id: templateId, name } = template;
  const owner = template.ownerId === null ? 'clinic' : 'own';
  const ownerLabel = t(`schedules.templates.owner.${owner}`);
  const summary = joinParts([template.crop, formatEntryCounts(template)]);

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('schedules.templates.delete.title', { name }),
      message: t(`schedules.templates.delete.${owner}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await deleteTemplate(context, { templateId });
    if (result === 'forbidden') showToast(t('errors.codes.permission_denied'), 'danger');
    else showToast(t('schedules.templates.delete.done'));
  }

  return (
    <Card className="flex-row items-center gap-2">
      <Touchable
        accessibilityLabel={`${name}, ${summary}, ${ownerLabel}`}
        onPress={() => navigation.navigate('TemplateForm', { templateId })}
        className="flex-1"
      >
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary">{summary}</Text>
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <Tag
            label={ownerLabel}
            tone={owner === 'clinic' ? 'primary' : 'info'}
            icon={owner === 'clinic' ? 'account-group-outline' : 'account-outline'}
          />
          <Tag label={t(`common.anchorType.${template.anchorType}`)} icon="leaf" />
          <SyncTag status={template.syncStatus} />
        </View>
      </Touchable>
      {canManageTemplate(member, template) && (
        <IconButton
          icon="trash-can-outline"
          color="secondary"
          accessibilityLabel={t('schedules.templates.delete.label', { name })}
          onPress={deleteAfterConfirmation}
        />
      )}
    </Card>
  );
}
