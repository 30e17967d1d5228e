import { isPortInUse } from './ports';
import { hasServerPackages } from './server';

/** Returns what the developer must do before the services can start on `ports`, if anything. */
export async function findMissingPrerequisite(ports: number[]): Promise<string | undefined> {
  if (!hasServerPackages()) {
    return 'Run `poetry -C server install` first (it needs Python 3.11+ and Poetry 2).';
  }
  if (!/^postgres(ql)?:\/\//.test(process.env.DATABASE_URL ?? 'postgres://')) {
    return 'Set DATABASE_URL to postgres://user:password@host, or unset it for the local server.';
  }
  for (const port of ports) {
    if (await isPortInUse(port)) return `Stop the process that listens on port ${port}.`;
  }
  return undefined;
}
