export const PROJECT_ID = 'demo-sobrou';
export const DEFAULT_APP_PORT = 8081;

/** Every development service listens at a fixed offset from `appPort` (the `SOBROU_PORT` variable). */
export function computePorts(appPort) {
  return {
    app: appPort,
    auth: appPort + 1,
    firestore: appPort + 2,
    functions: appPort + 3,
    portal: appPort + 4,
    firestoreWebSocket: appPort + 5,
    hub: appPort + 6,
    logging: appPort + 7,
    eventarc: appPort + 8,
    tasks: appPort + 9,
  };
}
