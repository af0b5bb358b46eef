import { randomUUID } from 'expo-crypto';

import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { datePicker } from './datePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { lifecycle } from './lifecycle';
import { createNetwork } from './network';
import { createPrinter } from './printer';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { sqlite } from './sqlite';
import type { Services } from './types';

export function createExpoServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');

  return {
    sqlite,
    network: createNetwork(apiUrl),
    secureStorage,
    files,
    imagePicker,
    documentPicker,
    datePicker,
    printer: createPrinter(clock),
    sharing,
    connectivity: createConnectivity(apiUrl),
    lifecycle,
    clock,
    createId: randomUUID,
  };
}
