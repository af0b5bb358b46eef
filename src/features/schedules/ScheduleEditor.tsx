import type { ReactElement } from 'react';

import { EntryEditor } from './entries/EntryEditor';
import { CopyVisitChip } from './proposals/CopyVisitChip';
import { TemplateChip } from './proposals/TemplateChip';
import type { EditedVisit } from './proposals/types';

/** The Schedule section of the visit form. It reports only valid schedules to `onChange`. */
export function ScheduleEditor(visit: EditedVisit): ReactElement {
  return (
    <EntryEditor
      value={visit.value}
      onChange={visit.onChange}
      timeline={{ kind: 'dates', cycle: visit.cycle }}
      defaultDate={visit.visitDate}
      visitId={visit.visitId}
    >
      <CopyVisitChip visit={visit} />
      <TemplateChip visit={visit} />
    </EntryEditor>
  );
}
