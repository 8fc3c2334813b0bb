import { chargeOf, noHistory, withCharge, type ProjectHistory } from '../../domain/projects/terms';
import { projectDefaults, type Project } from '../../domain/records/project';
import type { PlainDate } from '../../domain/time/calendar';
import { readSettings } from '../settings';
import type { Reader } from '../store/reader';
import { readProjectHistory } from './projects';

/** What the project form opens with. A project that is not saved yet has an empty id. */
export interface ProjectStart {
  project: Project;
  history: ProjectHistory;
}

interface Wanted {
  projectId?: string;
  copyOf?: string;
  parentId?: string;
  clientId?: string;
}

type ClientTerms = Pick<Project, 'currency' | 'platformId' | 'commissionPct' | 'workSource'>;

/** A client's currency, and the platform and source of the last project for them. */
export async function readClientTerms(reader: Reader, clientId: string): Promise<ClientTerms> {
  const [client, [last], settings] = await Promise.all([
    reader.find('clients', clientId),
    reader.list('projects', 'where clientId = ? order by createdAt desc limit 1', [clientId]),
    readSettings(reader),
  ]);
  const { platformId, commissionPct, workSource } = last ?? projectDefaults;
  return {
    currency: client?.defaultCurrency ?? settings.reportingCurrency,
    platformId,
    commissionPct,
    workSource,
  };
}

export async function readProjectStart(
  reader: Reader,
  wanted: Wanted,
  today: PlainDate,
): Promise<ProjectStart> {
  if (wanted.projectId) {
    const [project, history] = await Promise.all([
      reader.get('projects', wanted.projectId),
      readProjectHistory(reader, wanted.projectId),
    ]);
    return { project, history };
  }
  const [[last], clients] = await Promise.all([
    reader.list('projects', 'order by createdAt desc, rowid desc limit 1'),
    reader.list('clients', 'limit 2'),
  ]);
  const { status, statusChanges, deadline, budget, billingDay, settledThrough } = projectDefaults;
  const afresh = {
    id: '',
    createdAt: 0,
    color: last ? last.color + 1 : 0,
    startDate: today,
    status,
    statusChanges,
    deadline,
    budget,
    billingDay,
    settledThrough,
  };

  if (wanted.copyOf) {
    const original = await reader.get('projects', wanted.copyOf);
    return {
      project: withCharge({ ...original, ...afresh }, chargeOf(original) ?? 0, null, 'utc'),
      history: noHistory,
    };
  }
  const parent = wanted.parentId ? await reader.get('projects', wanted.parentId) : null;
  const clientId =
    parent?.clientId ?? wanted.clientId ?? (clients.length === 1 ? clients[0]?.id : null) ?? '';
  const { currency, platformId, commissionPct, workSource } =
    parent ?? (await readClientTerms(reader, clientId));
  const billingModel = (parent ?? last)?.billingModel ?? 'hourly';
  return {
    project: {
      ...projectDefaults,
      ...afresh,
      name: '',
      clientId,
      parentId: parent?.id ?? null,
      billingModel,
      currency,
      platformId,
      commissionPct,
      workSource,
    },
    history: noHistory,
  };
}
