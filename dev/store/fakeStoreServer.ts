export async function startFakeStoreServer(
  _host: string,
  _port: number,
  _stateDirectory: string | null,
): Promise<() => Promise<void>> {
  return async () => {};
}
