import { create } from 'zustand';

/** Offline means that our own server is slow or does not answer, whatever the network says. */
export const useConnection = create(() => ({ offline: false }));

export const useOffline = (): boolean => useConnection((connection) => connection.offline);

export function setOffline(offline: boolean): void {
  if (offline !== useConnection.getState().offline) useConnection.setState({ offline });
}
