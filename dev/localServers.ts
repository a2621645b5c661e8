/** The `demo-` prefix keeps the Firebase SDKs and CLI away from any real project. */
export const DEMO_PROJECT_ID = 'demo-baithak';

export const LOOPBACK_HOST = '127.0.0.1';

export type LocalPorts = ReturnType<typeof getLocalPorts>;

/** One `portOffset` shifts every port, so that several sets of servers can run at once. */
export function getLocalPorts(portOffset: number) {
  return {
    web: 8081 + portOffset,
    auth: 9099 + portOffset,
    firestore: 8080 + portOffset,
    firestoreWebsocket: 9150 + portOffset,
    functions: 5001 + portOffset,
    hub: 4400 + portOffset,
    logging: 4500 + portOffset,
    eventarc: 9299 + portOffset,
    tasks: 9499 + portOffset,
  };
}

/** The app learns the offset from the port that served it, so no bundle has ports built in. */
export function getPortsForWebPort(webPort: number): LocalPorts {
  return getLocalPorts(webPort - getLocalPorts(0).web);
}

/** The ports from 4400 that the Fetch standard blocks, in browsers and in Node's `fetch`. */
const BLOCKED_PORTS = [5060, 5061, 6000, 6566, 6665, 6666, 6667, 6668, 6669, 6679, 6697, 10080];

export function parsePortOffset(offsetText: string): number {
  if (!/^\d{1,4}$/.test(offsetText)) {
    throw new RangeError(`BAITHAK_PORT_OFFSET must be from 0 to 9999, received "${offsetText}"`);
  }
  const portOffset = Number(offsetText);
  for (const [serverName, port] of Object.entries(getLocalPorts(portOffset))) {
    if (!BLOCKED_PORTS.includes(port)) continue;
    throw new RangeError(
      `BAITHAK_PORT_OFFSET=${portOffset} gives ${serverName} port ${port}, which browsers block`,
    );
  }
  return portOffset;
}

/** Node only: the ports that `BAITHAK_PORT_OFFSET` selects. */
export function getConfiguredPorts(): LocalPorts {
  return getLocalPorts(parsePortOffset(process.env.BAITHAK_PORT_OFFSET || '0'));
}

/** Node only: points the Admin SDK, in this process and its children, at the emulators. */
export function setEmulatorEnvironment(): void {
  const ports = getConfiguredPorts();
  process.env.GCLOUD_PROJECT = DEMO_PROJECT_ID;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
}
