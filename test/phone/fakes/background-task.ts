// expo-background-task and expo-task-manager. A test decides when the system runs the tasks.
import { beforeEach } from '@jest/globals';

type TaskExecutor = () => Promise<unknown>;

const executors = new Map<string, TaskExecutor>();

/** Like the system's list, this outlives the app's process. */
export const registeredTaskNames = new Set<string>();

async function isTaskRegistered(taskName: string): Promise<boolean> {
  return registeredTaskNames.has(taskName);
}

// As in the real module, checking and changing a registration are separate asynchronous steps.
async function registerTaskAsync(taskName: string): Promise<void> {
  if (!executors.has(taskName)) throw new Error(`Task "${taskName}" is not defined`);
  if (!(await isTaskRegistered(taskName))) registeredTaskNames.add(taskName);
}

async function unregisterTaskAsync(taskName: string): Promise<void> {
  if (await isTaskRegistered(taskName)) registeredTaskNames.delete(taskName);
}

function defineTask(taskName: string, executor: TaskExecutor): void {
  executors.set(taskName, executor);
}

/** Returns each task's result. */
export function runRegisteredTasks(): Promise<unknown[]> {
  return Promise.all([...registeredTaskNames].map((taskName) => executors.get(taskName)?.()));
}

export const taskManagerModule = { defineTask };

export const backgroundTaskModule = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync,
  unregisterTaskAsync,
};

beforeEach(() => {
  executors.clear();
  registeredTaskNames.clear();
});
