import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet, ChoiceField, TextField, useToast } from '@/components';
import { MEMBER_ROLES } from '@/domain/records';
import { createRequiredTextSchema, emailSchema } from '@/forms/fields';
import { setRequestError } from '@/forms/requestErrors';
import { SubmitButton } from '@/forms/SubmitButton';
import { useApi } from '@/session/hooks';

import { inviteMember } from './requests';

const inviteSchema = z.object({
  name: createRequiredTextSchema('team.invite.nameRequired'),
  email: emailSchema,
  role: z.enum(MEMBER_ROLES),
});

interface InviteSheetProps {
  onClose: () => void;
  onInvited: () => unknown;
}

export function InviteSheet({ onClose, onInvited }: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const form = useForm<z.input<typeof inviteSchema>>({
    resolver: zodResolver(inviteSchema),
    defaultValues: { name: '', email: '', role: 'consultant' },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  const sendInvitation = form.handleSubmit(async (values) => {
    try {
      await inviteMember(api, values);
      showToast(t('team.invite.sent', { name: values.name }));
      onClose();
      onInvited();
    } catch (error) {
      setRequestError(form, error);
    }
  });

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      isDirty={form.formState.isDirty}
      title={t('team.invite.action')}
      subtitle={t('team.invite.message')}
      footer={
        <SubmitButton
          control={control}
          icon="send-outline"
          label={t('team.invite.send')}
          onPress={sendInvitation}
        />
      }
    >
      <TextField control={control} name="name" kind="name" label={t('team.invite.name')} />
      <TextField control={control} name="email" kind="email" label={t('auth.email')} />
      <ChoiceField
        control={control}
        name="role"
        variant="segmented"
        label={t('team.invite.role')}
        hint={t(`team.roleDescription.${role}`)}
        options={MEMBER_ROLES.map((value) => ({ value, label: t(`common.memberRole.${value}`) }))}
      />
    </BottomSheet>
  );
}
