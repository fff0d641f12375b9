import { hasErrorKind } from '../../http/service-error';
import type { ContainerEnvironment } from '../../model/container-host';

interface EnvironmentRows<Row> {
  environments: ContainerEnvironment[];
  rows: Row[];
}

/** Reads every reachable environment of a manager. One that fails becomes unreachable and does not fail the others. */
export async function readEnvironments<Row>(
  environments: ContainerEnvironment[],
  readRows: (environmentId: string) => Promise<Row[]>,
): Promise<EnvironmentRows<Row>> {
  async function readIfReachable({ id, isReachable }: ContainerEnvironment): Promise<Row[] | undefined> {
    try {
      return isReachable ? await readRows(id) : undefined;
    } catch (error) {
      if (hasErrorKind(error, 'unreachable', 'timeout', 'rejected', 'forbidden')) {
        return undefined;
      }
      throw error;
    }
  }

  const rowLists = await Promise.all(environments.map(readIfReachable));
  return {
    environments: environments.map((environment, index) => ({
      ...environment,
      isReachable: rowLists[index] !== undefined,
    })),
    rows: rowLists.flatMap((rows) => rows ?? []),
  };
}
