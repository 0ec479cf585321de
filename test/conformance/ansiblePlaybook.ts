import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LOOPBACK_ADDRESS, serveOverHttps } from '../../dev/simulator/serveOverHttps';
import type { SimulatedSwitch } from '../../dev/simulator/SimulatedSwitch';
import { adminCredential } from '../../dev/testCredentials';

/** Pass it as the Jest timeout of a test or hook that runs a playbook. */
export const PLAYBOOK_TIMEOUT_MS = 240_000;

type TaskResult = Record<string, unknown>;

interface PlaybookReport {
  plays: {
    tasks: { task: { duration: { start: string; end: string } }; hosts: Record<string, TaskResult> }[];
  }[];
}

interface TimedTaskResult {
  result: TaskResult;
  /** Epoch milliseconds. */
  startTime: number;
  endTime: number;
}

const NETWORK_OS_NAMES = { nxos: 'cisco.nxos.nxos', iosxe: 'ansible.netcommon.restconf' };

function executePlaybook(playbookPath: string, homeDirectory: string): Promise<string> {
  const env = {
    ...process.env,
    ANSIBLE_HOME: homeDirectory,
    ANSIBLE_STDOUT_CALLBACK: 'ansible.posix.json',
    LC_ALL: 'C.UTF-8',
  };
  return new Promise((resolve, reject) => {
    execFile(
      'ansible-playbook',
      ['--inventory', `${LOOPBACK_ADDRESS},`, playbookPath],
      { env, timeout: PLAYBOOK_TIMEOUT_MS, maxBuffer: 2 ** 26 },
      (error, stdout) => (error ? reject(new Error(`${error.message}\n${stdout}`)) : resolve(stdout)),
    );
  });
}

/** Runs `tasks` in one playbook against the switch over loopback HTTPS, and returns each task's result. */
export async function runTimedAnsibleTasks(
  simulatedSwitch: SimulatedSwitch,
  tasks: object[],
): Promise<TimedTaskResult[]> {
  const homeDirectory = await mkdtemp(join(tmpdir(), 'ansible-'));
  const server = await serveOverHttps(simulatedSwitch, 0);
  const vars = {
    ansible_connection: 'ansible.netcommon.httpapi',
    ansible_network_os: NETWORK_OS_NAMES[simulatedSwitch.definition.platform],
    ansible_user: adminCredential.username,
    ansible_password: adminCredential.password,
    ansible_httpapi_port: server.port,
    ansible_httpapi_use_ssl: true,
    ansible_httpapi_validate_certs: false,
    ansible_httpapi_use_proxy: false,
    ansible_python_interpreter: '{{ ansible_playbook_python }}',
  };
  try {
    const playbookPath = join(homeDirectory, 'playbook.json');
    await writeFile(playbookPath, JSON.stringify([{ hosts: 'all', gather_facts: false, vars, tasks }]));
    const report: PlaybookReport = JSON.parse(await executePlaybook(playbookPath, homeDirectory));
    return report.plays
      .flatMap((play) => play.tasks)
      .flatMap(({ task: { duration }, hosts }) =>
        Object.values(hosts).map((result) => ({
          result,
          startTime: Date.parse(duration.start),
          endTime: Date.parse(duration.end),
        })),
      );
  } finally {
    server.closeServer();
    await rm(homeDirectory, { recursive: true, force: true });
  }
}

export async function runAnsibleTasks(
  simulatedSwitch: SimulatedSwitch,
  tasks: object[],
): Promise<TaskResult[]> {
  return (await runTimedAnsibleTasks(simulatedSwitch, tasks)).map(({ result }) => result);
}
