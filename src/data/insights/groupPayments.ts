import { groupNamer, type Grouping } from '../../domain/insights/groups';
import type { DateRange } from '../../domain/time/calendar';
import type { Reader } from '../store/reader';
import { readConvertedPayments, type ConvertedPayment } from './convertedPayments';
import { readNamedProjects } from './projects';

export interface GroupPayment extends ConvertedPayment {
  projectName: string;
  color: number;
}

/** The payments behind one group's net, newest first, with those that lack a rate. */
export async function readGroupPayments(
  reader: Reader,
  range: DateRange,
  grouping: Grouping,
  groupKey: string,
): Promise<GroupPayment[]> {
  const projects = await readNamedProjects(reader);
  const nameOf = groupNamer(grouping, projects);
  const members = new Map(
    projects.filter((project) => nameOf(project).key === groupKey).map((project) => [project.id, project]),
  );
  const payments = await readConvertedPayments(reader, range);
  return payments.reverse().flatMap((converted) => {
    const project = members.get(converted.payment.projectId);
    return project ? { ...converted, projectName: project.name, color: project.color } : [];
  });
}
