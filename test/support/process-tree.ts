import { readdirSync, readFileSync } from 'node:fs';

/* Linux only: everything here reads /proc. */

export type ProcessInfo = { pid: number; parentPid: number; name: string; residentMb: number };

/** Returns null if the process has exited. A zombie counts as exited, because a container may never reap it. */
export function readProcess(pid: number): ProcessInfo | null {
  let status: string;
  try {
    status = readFileSync(`/proc/${pid}/status`, 'utf8');
  } catch {
    return null;
  }
  const getField = (name: string) => new RegExp(`^${name}:\\s+(\\S+)`, 'm').exec(status)?.[1] ?? '';
  if (getField('State') === 'Z') return null;
  return {
    pid,
    parentPid: Number(getField('PPid')),
    name: getField('Name'),
    residentMb: Number(getField('VmRSS')) / 1024,
  };
}

/** The running children of `rootPid`, their children, and so on. */
export function listDescendants(rootPid: number): ProcessInfo[] {
  const processes = readdirSync('/proc')
    .filter((name) => /^\d+$/.test(name))
    .flatMap((name) => readProcess(Number(name)) ?? []);
  const collectBelow = (pid: number): ProcessInfo[] =>
    processes
      .filter(({ parentPid }) => parentPid === pid)
      .flatMap((child) => [child, ...collectBelow(child.pid)]);
  return collectBelow(rootPid);
}
