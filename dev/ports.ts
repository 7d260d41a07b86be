const DEFAULT_BASE_PORT = 8080;
const TEST_PORT_OFFSET = 10;

function buildPorts(basePort: number) {
  return { api: basePort, expo: basePort + 1, preview: basePort + 2, workspace: basePort + 3, mail: basePort + 4 };
}

export type Ports = ReturnType<typeof buildPorts>;

const basePort = Number(process.env.BASE_PORT ?? DEFAULT_BASE_PORT);

export const developmentPorts = buildPorts(basePort);
export const testPorts = buildPorts(basePort + TEST_PORT_OFFSET);
