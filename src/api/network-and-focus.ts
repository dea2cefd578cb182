import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Reads pause without a network, and refresh when it or the person comes back. */
export function watchNetworkAndFocus(): void {
  // Left on, the library would probe a third party's address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener(setFocused => {
    const listener = AppState.addEventListener('change', state => setFocused(state === 'active'));
    return () => listener.remove();
  });
}
