import NetInfo from '@react-native-community/netinfo';

export function watchConnection(onChange: (online: boolean) => void): void {
  // NetInfo's reachability check would call an outside address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
