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
