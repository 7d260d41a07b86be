import { createServer } from 'node:net';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (!(await isPortFree(port))) exitWithMessage(`Port ${port} is in use. Free it, or set BASE_PORT.`);
  }
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}
