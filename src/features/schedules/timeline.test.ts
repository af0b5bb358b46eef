import { convertToTemplateSchedule } from '@/domain/scheduleShifts';

import {
  convertToReferenceSchedule,
  createDaySchema,
  formatDayInput,
  REFERENCE_CYCLE,
  type Timeline,
} from './timeline';

const timeline: Timeline = { kind: 'dayNumbers', anchorType: 'pruning' };

test.each([-999, -7, 0, 59, 60, 999])('day %i survives the reference schedule', (dayNumber) => {
  const template = { lines: [], instructions: [{ id: 'id', dayNumber, text: 'Irrigate' }] };
  const schedule = convertToReferenceSchedule(template);
  expect(convertToTemplateSchedule(schedule, REFERENCE_CYCLE)).toEqual(template);
});

test('a typed negative day number keeps its sign', () => {
  expect(formatDayInput(timeline, createDaySchema(timeline).parse('-7'))).toBe('-7');
});

test.each(['', '1.5', '1000', '-1000', 'ten', null])('the day number %p is refused', (text) => {
  expect(createDaySchema(timeline).safeParse(text).success).toBe(false);
});
