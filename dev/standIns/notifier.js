import AsyncStorage from '@react-native-async-storage/async-storage';
import { DeviceEventEmitter } from 'react-native';

const STORAGE_KEY = 'katori.dev.pushPermission';

const listenerFor = (event) => (handler) => {
  const listener = DeviceEventEmitter.addListener(event, handler);
  return () => listener.remove();
};

/** What a phone's system would do: keep the permission, show its settings, and open a tapped push. */
export const pretendSystem = {
  permission: async () => (await AsyncStorage.getItem(STORAGE_KEY)) ?? 'granted',
  async setPermission(permission) {
    await AsyncStorage.setItem(STORAGE_KEY, permission);
    DeviceEventEmitter.emit('devPermissionChanged');
  },
  onSettingsOpened: listenerFor('devSettingsOpened'),
  tapPush: (push) => DeviceEventEmitter.emit('devPushTapped', push),
};

export const notifier = {
  register: pretendSystem.permission,
  unregister: () => {},
  onReceive: listenerFor('devPushTapped'),
  openSettings: () => DeviceEventEmitter.emit('devSettingsOpened'),
  watchSettings: listenerFor('devPermissionChanged'),
};
