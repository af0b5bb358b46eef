import { AxiosError, getAdapter } from 'axios';

import { openSocket } from '@/services/socket';
import type { ConnectivityService, NetworkService } from '@/services/types';

import { CONNECTIVITY_EVENT, type Device } from '../device';
import { fetchBlob } from './blobs';

export function createNetwork(device: Device, apiUrl: string): NetworkService {
  const sendRequest = getAdapter('xhr');

  return {
    apiUrl,
    async httpAdapter(config) {
      if (!device.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return device.trackTask(sendRequest(config));
    },
    async appendFile(form, fieldName, file) {
      const blob = new Blob([await fetchBlob(file.uri)], { type: file.mimeType });
      form.append(fieldName, blob, file.name);
    },
    openSocket,
  };
}

export function createConnectivity(device: Device): ConnectivityService {
  return {
    subscribe(listener) {
      const notifyListener = (): void => listener(device.isOnline);
      notifyListener();
      window.addEventListener(CONNECTIVITY_EVENT, notifyListener);
      return () => window.removeEventListener(CONNECTIVITY_EVENT, notifyListener);
    },
  };
}
