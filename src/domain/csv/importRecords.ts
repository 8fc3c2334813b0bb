import { isSettledElsewhere } from '../billing/settledElsewhere';
import { chunksOf, groupBy } from '../collections';
import { clientDefaults, type Client } from '../records/client';
import { projectDefaults, type Project } from '../records/project';
import type { Entry, Task } from '../records/work';
import type { Instant, PlainDate } from '../time/calendar';
import type { KeyedEntry } from './deduplicate';
import { deriveHourlyRates } from './deriveHourlyRates';
import { type ImportPlan, type PlannedProject } from './importPlan';
import { normalizeName } from './names';
import { BATCH_SIZE } from './progress';

interface RecordContext {
  importId: string;
  now: Instant;
  today: PlainDate;
  settledThrough: PlainDate | null;
  existingTasks: Task[];
  existingProjectCount: number;
  newId: () => string;
}

export interface ImportRecords {
  clients: Client[];
  projects: Project[];
  tasks: Task[];
  /** Each function creates one batch of entries, so that the entries are never all in memory. */
  entryBatches: (() => Entry[])[];
  /** The new and existing tasks that the entries reference. */
  referencedTaskIds: string[];
}

/** Creates the records that importing `plan` inserts. */
export function createImportRecords(plan: ImportPlan, context: RecordContext): ImportRecords {
  const { importId, now, today, settledThrough, newId } = context;
  const records: ImportRecords = {
    clients: [],
    projects: [],
    tasks: [],
    entryBatches: [],
    referencedTaskIds: [],
  };
  const newClientsByName = new Map<string, Client>();
  const existingTasksByProject = groupBy(context.existingTasks, ({ projectId }) => projectId);

  function addClient({ client: name, currency }: PlannedProject): Client {
    const client = { ...clientDefaults, id: newId(), name, defaultCurrency: currency, createdAt: now };
    newClientsByName.set(normalizeName(name), client);
    records.clients.push(client);
    return client;
  }

  function addProject(plannedProject: PlannedProject): Project {
    const client =
      plannedProject.existingClient ??
      newClientsByName.get(normalizeName(plannedProject.client)) ??
      addClient(plannedProject);
    const project: Project = {
      ...projectDefaults,
      id: newId(),
      clientId: client.id,
      name: plannedProject.project,
      color: context.existingProjectCount + records.projects.length,
      billingModel: 'hourly',
      currency: plannedProject.currency,
      hourlyRates: deriveHourlyRates(plannedProject, settledThrough),
      startDate: plannedProject.entries[0]?.entry.date ?? today,
      settledThrough,
      createdAt: now,
    };
    records.projects.push(project);
    return project;
  }

  /** Returns the task ID for each spelling of a title in the project's rows. */
  function addTasks(projectId: string, { entries }: PlannedProject): Map<string, string> {
    const existingTasks = existingTasksByProject.get(projectId) ?? [];
    const idsByNormalizedTitle = new Map(existingTasks.map(({ id, title }) => [normalizeName(title), id]));
    const idsByTitle = new Map<string, string>();
    let sortOrder = existingTasks.reduce((next, task) => Math.max(next, task.sortOrder + 1), 0);
    for (const title of new Set(entries.map(({ entry }) => entry.row.task).filter(Boolean))) {
      let id = idsByNormalizedTitle.get(normalizeName(title));
      if (!id) {
        id = newId();
        records.tasks.push({ id, projectId, title, done: false, sortOrder: sortOrder++ });
        idsByNormalizedTitle.set(normalizeName(title), id);
      }
      idsByTitle.set(title, id);
      records.referencedTaskIds.push(id);
    }
    return idsByTitle;
  }

  for (const plannedProject of plan.projects) {
    const projectId = (plannedProject.existingProject ?? addProject(plannedProject)).id;
    const taskIdsByTitle = addTasks(projectId, plannedProject);
    const createEntry = ({ entry, importKey }: KeyedEntry): Entry => ({
      id: newId(),
      projectId,
      taskId: taskIdsByTitle.get(entry.row.task) ?? null,
      startedAt: entry.start,
      endedAt: entry.end,
      note: entry.row.note,
      billable: entry.row.billable,
      invoiceId: null,
      settled: isSettledElsewhere(entry.date, settledThrough),
      importId,
      importKey,
    });
    for (const batch of chunksOf(plannedProject.entries, BATCH_SIZE)) {
      records.entryBatches.push(() => batch.map(createEntry));
    }
  }
  return records;
}
