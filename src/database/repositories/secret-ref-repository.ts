import { compact } from 'es-toolkit/array/compact';

import type { Queryable } from '../database';
import { alertPreferences } from '../schema/alerts';
import { familyMembers, familySetups } from '../schema/family';
import { services } from '../schema/services';
import { readDeviceValue } from './device-value-repository';

const TABLES_WITH_SECRET_REF = [services, alertPreferences, familySetups, familyMembers];

/** Every `secretRef` in the database. An entry of the secure store that is not in this list is deleted. */
export async function listSecretRefs(database: Queryable): Promise<string[]> {
  const rowsByTable = await Promise.all(
    TABLES_WITH_SECRET_REF.map((table) => database.select({ secretRef: table.secretRef }).from(table)),
  );
  return compact([
    ...rowsByTable.flat().map(({ secretRef }) => secretRef),
    (await readDeviceValue(database, 'familyMode'))?.secretRef,
    await readDeviceValue(database, 'syncSecretRef'),
  ]);
}
