import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Emits the native event of Android's back button, which BackHandler gives its listeners. */
export function pressAndroidBack(): Promise<void> {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
