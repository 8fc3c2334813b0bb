import { groupBy, sumOf } from '../collections';
import { memoize } from '../memoize';
import type { Client } from '../records/client';
import type { Project } from '../records/project';
import type { DateRange } from '../time/calendar';
import { filterNewEntries, type ExistingEntry, type KeyedEntry } from './deduplicate';
import { normalizeName, type FallbackNames, type TargetNames } from './names';
import type { ParsedEntry } from './parsedEntries';
import type { OnProgress } from './progress';

interface ExistingData {
  clients: Client[];
  /** If two have the same name and client, the first is matched. */
  projects: Project[];
  entries: ExistingEntry[];
  reportingCurrency: string;
}

/** The client and project that rows are imported into. The import creates those that do not exist. */
interface ImportTarget extends TargetNames {
  existingClient: Client | undefined;
  existingProject: Project | undefined;
}

export interface PlannedProject extends ImportTarget {
  currency: string;
  seconds: number;
  /** Sorted by start, ascending. */
  entries: KeyedEntry[];
}

export interface ImportPlan {
  /** Sorted by `seconds`, descending. */
  projects: PlannedProject[];
  /** Totals of the new entries. `dateRange` runs from the first start to the last. */
  totals: { entryCount: number; seconds: number; dateRange: DateRange | null };
  /** The number of the file's entries that are already in the database. */
  duplicateCount: number;
}

/** The resolver returns the same object for all entries whose names match. */
function createTargetResolver(
  { clients, projects }: ExistingData,
  { custom, defaults }: FallbackNames,
): (entry: ParsedEntry) => ImportTarget {
  const clientsById = new Map(clients.map((client) => [client.id, client]));
  const clientsByName = groupBy(clients, ({ name }) => normalizeName(name));
  const projectsByName = groupBy(projects, ({ name }) => normalizeName(name));
  const getClientName = ({ clientId }: Project): string => clientsById.get(clientId)?.name ?? '';
  const targetsByKey = new Map<string, ImportTarget>();

  function resolveTarget(rowNames: TargetNames): ImportTarget {
    const explicitProject = rowNames.project || custom.project;
    const project = explicitProject || defaults.project;
    const candidates = projectsByName.get(normalizeName(project)) ?? [];
    // A row without a client matches by project name alone, if that name is unique.
    const uniqueMatch = explicitProject && candidates.length === 1 ? candidates[0] : undefined;
    const client =
      rowNames.client || custom.client || (uniqueMatch ? getClientName(uniqueMatch) : defaults.client);
    const clientKey = normalizeName(client);
    const existingProject = candidates.find(
      (candidate) => normalizeName(getClientName(candidate)) === clientKey,
    );
    const existingClient = existingProject
      ? clientsById.get(existingProject.clientId)
      : clientsByName.get(clientKey)?.[0];

    const key = `${clientKey}\n${normalizeName(project)}`;
    const target = targetsByKey.get(key) ?? {
      client: existingClient?.name ?? client,
      project: existingProject?.name ?? project,
      existingClient,
      existingProject,
    };
    targetsByKey.set(key, target);
    return target;
  }

  const getClientResolver = memoize((client: string) =>
    memoize((project: string) => resolveTarget({ client, project })),
  );
  return ({ row }) => getClientResolver(row.client)(row.project);
}

function planProject(target: ImportTarget, entries: KeyedEntry[], reportingCurrency: string): PlannedProject {
  entries.sort((a, b) => a.entry.start - b.entry.start);
  const defaultCurrency = target.existingClient?.defaultCurrency ?? reportingCurrency;
  return {
    ...target,
    currency: entries.reduce((latest, { entry }) => entry.row.currency ?? latest, defaultCurrency),
    seconds: sumOf(entries, ({ entry }) => entry.end - entry.start) / 1000,
    entries,
  };
}

export async function planImport(
  entries: readonly ParsedEntry[],
  existing: ExistingData,
  fallbackNames: FallbackNames,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const resolveTarget = createTargetResolver(existing, fallbackNames);
  const newEntries = await filterNewEntries(
    entries,
    existing.entries,
    { fallbackNames, resolveNames: resolveTarget },
    onProgress,
  );
  const projects = [...groupBy(newEntries, ({ entry }) => resolveTarget(entry))]
    .map(([target, targetEntries]) => planProject(target, targetEntries, existing.reportingCurrency))
    .sort((a, b) => b.seconds - a.seconds);
  const dates = [...new Set(newEntries.map(({ entry }) => entry.date))].sort();
  const first = dates[0];
  const last = dates[dates.length - 1];
  const totals = {
    entryCount: newEntries.length,
    seconds: sumOf(projects, ({ seconds }) => seconds),
    dateRange: first && last ? { first, last } : null,
  };
  return { projects, totals, duplicateCount: entries.length - newEntries.length };
}
