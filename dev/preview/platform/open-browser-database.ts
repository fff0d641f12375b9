import { debounce } from 'es-toolkit/function/debounce';
import { Asset } from 'expo-asset';
import { createStore, get } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { ExecuteSql } from '@/platform/sqlite/execute-sql';

const FILE_NAME = 'media-control.sqlite';
const SAVE_DELAY_MS = 200;

/** Opens an in-memory SQLite database that is copied to IndexedDB shortly after a write. */
export async function openBrowserDatabase(): Promise<ExecuteSql> {
  const fileStore = createStore('sqlite', 'files');
  const { Database } = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const database = new Database(await get<Uint8Array>(FILE_NAME, fileStore));
  database.run('PRAGMA foreign_keys = ON');
  let isInTransaction = false;

  function saveDatabase(): void {
    // export() reopens the connection, which would roll the transaction back. COMMIT schedules the next save.
    if (isInTransaction) {
      return;
    }
    const bytes = database.export();
    database.run('PRAGMA foreign_keys = ON');
    void fileStore('readwrite', (files) => {
      files.put(bytes, FILE_NAME);
      // An unloading page does not live to see an implicit commit.
      files.transaction.commit();
    });
  }

  const scheduleSave = debounce(saveDatabase, SAVE_DELAY_MS);
  window.addEventListener('pagehide', scheduleSave.flush);

  return (sql, parameters) =>
    new Promise((resolve) => {
      const [result] = database.exec(sql, parameters);
      if (/^\s*begin/i.test(sql)) {
        isInTransaction = true;
      } else if (/^\s*(commit|rollback)\s*;?\s*$/i.test(sql)) {
        isInTransaction = false;
      }
      if (!/^\s*select/i.test(sql)) {
        scheduleSave();
      }
      resolve(result?.values ?? []);
    });
}
