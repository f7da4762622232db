import { addEventListener } from '@react-native-community/netinfo';

export const network = {
  /** Reports whether there is a connection, now and on each change. */
  watch: (onChange) => addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
