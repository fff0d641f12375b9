import { hostKeys } from '@/database/schema/host-keys';
import { homeNetworks } from '@/database/schema/profiles';
import { routingRules } from '@/database/schema/routing-rules';
import { savedCommands } from '@/database/schema/saved-commands';

import { alertPreferencesSchema, alertPreferencesStorage } from './alert-preferences-record';
import { familyMemberSchema, familyMemberStorage, familySetupSchema, familySetupStorage } from './family-records';
import { profileSchema, profileStorage } from './profile-record';
import { createRowStorage, defineRecordKind, getRecordKey } from './record-kind';
import { homeNetworkSchema, hostKeySchema, routingRuleSchema, savedCommandSchema } from './row-schemas';
import { serviceSchema, serviceStorage } from './service-record';
import { settingSchema, settingStorage } from './setting-record';

const getProfileKey = ({ profileId }: { profileId: string }): string => getRecordKey('profile', profileId);
const getServiceKey = ({ serviceId }: { serviceId: string }): string => getRecordKey('service', serviceId);

/** Everything that sync and backups contain, parents first. Nothing else leaves the device. */
export const RECORD_KINDS = [
  defineRecordKind({ name: 'profile', schema: profileSchema, storage: profileStorage }),
  defineRecordKind({ name: 'service', schema: serviceSchema, storage: serviceStorage, getParentKey: getProfileKey }),
  defineRecordKind({
    name: 'homeNetwork',
    schema: homeNetworkSchema,
    storage: createRowStorage(homeNetworks, { profileId: homeNetworks.profileId, name: homeNetworks.name }),
    getParentKey: getProfileKey,
  }),
  defineRecordKind({
    name: 'routingRule',
    schema: routingRuleSchema,
    storage: createRowStorage(routingRules, { id: routingRules.id }),
    getParentKey: getProfileKey,
  }),
  defineRecordKind({
    name: 'savedCommand',
    schema: savedCommandSchema,
    storage: createRowStorage(savedCommands, { id: savedCommands.id }),
    getParentKey: getServiceKey,
  }),
  defineRecordKind({
    name: 'hostKey',
    schema: hostKeySchema,
    storage: createRowStorage(hostKeys, { serviceId: hostKeys.serviceId }),
    getParentKey: getServiceKey,
  }),
  defineRecordKind({
    name: 'alertPreferences',
    schema: alertPreferencesSchema,
    storage: alertPreferencesStorage,
    getParentKey: getProfileKey,
  }),
  defineRecordKind({
    name: 'familySetup',
    schema: familySetupSchema,
    storage: familySetupStorage,
    getParentKey: getProfileKey,
  }),
  defineRecordKind({
    name: 'familyMember',
    schema: familyMemberSchema,
    storage: familyMemberStorage,
    getParentKey: getProfileKey,
  }),
  defineRecordKind({ name: 'setting', schema: settingSchema, storage: settingStorage }),
];

export type RecordKindName = (typeof RECORD_KINDS)[number]['name'];
