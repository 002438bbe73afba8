export const DEV_PROJECT_ID = 'demo-hitherto';
export const TEST_PASSWORD = 'hitherto-dev';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
  fakeStore: number;
}

export const DEV_PORTS: EmulatorPorts = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  fakeStore: 5002,
};

export function getEmulatorPorts(): EmulatorPorts {
  const ports = process.env.EXPO_PUBLIC_EMULATOR_PORTS;
  if (!ports) throw new Error('EXPO_PUBLIC_EMULATOR_PORTS is not set: use npm run dev or npm test');
  return JSON.parse(ports);
}
