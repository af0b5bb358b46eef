import { NodeDevice } from '../../dev/stand-ins/device';
import { registerCleanup } from './cleanup';

export type TestDevice = NodeDevice;

/** Returns a device that is erased after the current test. Without apiUrl, every request fails. */
export function createTestDevice(options: { apiUrl?: string } = {}): TestDevice {
  const device = new NodeDevice(options.apiUrl ?? null);
  registerCleanup(() => device.dispose());
  return device;
}
