import { getNetworkStateAsync } from 'expo-network';

/** An unknown state counts as online, so that it never disables a backup that would work. */
export async function isOffline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => null);
  return state?.isConnected === false;
}
