import type { ReactElement } from 'react';

import { getFarmer } from '@/features/farmers/detailQueries';
import { useLocalQuery } from '@/store/useLocalQuery';

import { EntryEditor } from './entries/EntryEditor';
import { CopyVisitChip } from './proposals/CopyVisitChip';
import { TemplateChip } from './proposals/TemplateChip';
import type { EditedVisit } from './proposals/types';

/** The Schedule section of the visit form. It reports only valid schedules to `onChange`. */
export function ScheduleEditor(props: Omit<EditedVisit, 'crop'>): ReactElement {
  const { data: farmer } = useLocalQuery(getFarmer, { farmerId: props.farmerId ?? '' });
  const visit = { ...props, crop: props.cycle?.crop || (farmer?.crop ?? '') };
  return (
    <EntryEditor
      value={visit.value}
      onChange={visit.onChange}
      timeline={{ kind: 'dates', cycle: visit.cycle }}
      defaultDate={visit.visitDate}
      visitId={visit.visitId}
      crop={visit.crop}
    >
      <CopyVisitChip visit={visit} />
      <TemplateChip visit={visit} />
    </EntryEditor>
  );
}
