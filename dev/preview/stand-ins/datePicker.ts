import dayjs from 'dayjs';

import type { DatePickerRequest, DatePickerService } from '@/services/types';

import type { Device } from '../device';
import { showInputDialog } from './inputDialog';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Returns the value in device.nextDates, or asks with the browser's date input. */
export function createDatePicker(device: Device): DatePickerService {
  return {
    async pickDate(request) {
      const text = device.nextDates.shift() ?? (await promptForValue(request));
      if (text === undefined) return null;

      const current = dayjs(request.value);
      const date = request.mode === 'date' ? text : current.format(FORMATS.date);
      const time = request.mode === 'time' ? text : current.format(FORMATS.time);
      return new Date(`${date}T${time}`);
    },
  };
}

async function promptForValue(request: DatePickerRequest): Promise<string | undefined> {
  const formatValue = (date?: Date): string =>
    date ? dayjs(date).format(FORMATS[request.mode]) : '';
  const input = await showInputDialog({
    type: request.mode,
    value: formatValue(request.value),
    min: formatValue(request.minimumDate),
    max: formatValue(request.maximumDate),
  });
  return input?.value;
}
