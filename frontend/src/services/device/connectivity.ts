import NetInfo from '@react-native-community/netinfo';

// The default reachability check would call a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnectivity(
  onChange: (online: boolean) => void,
): () => void {
  return NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
}
