import { clock } from '@/services/clock';
import { lifecycle } from '@/services/lifecycle';
import type { Services } from '@/services/types';

import type { Device } from './device';
import { createDatePicker } from './stand-ins/datePicker';
import { createDocumentPicker } from './stand-ins/documentPicker';
import { createFiles } from './stand-ins/files';
import { createImagePicker } from './stand-ins/imagePicker';
import { createConnectivity, createNetwork } from './stand-ins/network';
import { printer } from './stand-ins/printer';
import { secureStorage } from './stand-ins/secureStorage';
import { createSharing } from './stand-ins/sharing';
import { createSqlite } from './stand-ins/sqlite';

export async function createBrowserServices(device: Device, apiUrl: string): Promise<Services> {
  return {
    sqlite: createSqlite(device),
    network: createNetwork(device, apiUrl),
    secureStorage,
    files: await createFiles(),
    imagePicker: createImagePicker(device),
    documentPicker: createDocumentPicker(device),
    datePicker: createDatePicker(device),
    printer,
    sharing: createSharing(device),
    connectivity: createConnectivity(device),
    lifecycle,
    clock: { ...clock, getNow: () => new Date(Date.now() + device.clockOffsetMs) },
    createId: () => crypto.randomUUID(),
  };
}
