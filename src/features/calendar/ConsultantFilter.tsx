import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, PickerSheet } from '@/components';
import { listMembers } from '@/features/team/queries';
import { useIsAdmin } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

const ALL_MEMBERS = 'all';

interface ConsultantFilterProps {
  /** Null selects every member. */
  memberId: string | null;
  onChange: (memberId: string | null) => void;
}

/** Offered to an admin who has colleagues, and to anyone while a filter is set. */
export function ConsultantFilter({
  memberId,
  onChange,
}: ConsultantFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [isOpen, setIsOpen] = useState(false);
  const { data: members = [] } = useLocalQuery(listMembers);
  if (memberId === null && (!isAdmin || members.length < 2)) return null;

  const name = members.find((member) => member.id === memberId)?.name ?? t('calendar.filter.all');
  return (
    <>
      <Chip
        label={name}
        accessibilityLabel={t('calendar.filter.label', { name })}
        icon={memberId === null ? 'account-group-outline' : 'account'}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('common.memberRole.consultant')}
        options={[
          { value: ALL_MEMBERS, label: t('calendar.filter.all') },
          ...members.map((member) => ({
            value: member.id,
            label: member.name,
            description: t(
              member.active ? `common.memberRole.${member.role}` : 'calendar.filter.deactivated',
            ),
          })),
        ]}
        selectedValue={memberId ?? ALL_MEMBERS}
        onSelect={({ value }) => onChange(value === ALL_MEMBERS ? null : value)}
      />
    </>
  );
}
