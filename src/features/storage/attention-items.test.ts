import type { Drive, Pool } from '@media-control/services/model/storage-host';

import { createTestI18n } from '@test/create-test-i18n';

import { listDriveAttentionItems, listPoolAttentionItems } from './attention-items';

const i18n = createTestI18n();

test.each<[Partial<Drive>, object[]]>([
  [{ health: 'unknown' }, []],
  [
    { health: 'warning', attributes: { reallocatedSectors: 12 } },
    [{ title: 'Drive 3 is wearing out', detail: '12 reallocated sectors' }],
  ],
  [{ health: 'warning', attributes: { wearPercent: 93 } }, [{ detail: '93% of its life used' }]],
  [{ health: 'warning', attributes: { ioErrors: 1 } }, [{ title: 'Drive 3 needs attention' }]],
  [{ health: 'failing' }, [{ tone: 'danger', title: 'Drive 3 is failing' }]],
  [{ temperatureCelsius: 58 }, [{ title: 'Drive 3 is too hot' }]],
])('lists the items of a drive with %j', (fields, expectedItems) => {
  const drive: Drive = { id: '3', name: 'Drive 3', health: 'healthy', attributes: {}, ...fields };

  expect(listDriveAttentionItems([drive], i18n)).toMatchObject(expectedItems);
});

test.each<[Partial<Pool>, object[]]>([
  [{ usage: { usedBytes: 89, totalBytes: 100 } }, []],
  [{ usage: { usedBytes: 90, totalBytes: 100 } }, [{ title: 'tank is nearly full', detail: '90% used' }]],
  [{ health: 'degraded' }, [{ tone: 'danger', title: 'tank is degraded' }]],
])('lists the items of a pool with %j', (fields, expectedItems) => {
  const pool: Pool = { id: 'tank', name: 'tank', health: 'healthy', ...fields };

  expect(listPoolAttentionItems([pool], i18n)).toMatchObject(expectedItems);
});
