import { readFileSync } from 'node:fs';
import initSqlJs, { type SqlJsStatic } from 'sql.js';

/** Also resolves under fake timers. sql.js caches its module, so only the first call compiles it. */
export function loadSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs({
    instantiateWasm(imports, receiveInstance) {
      const wasmModule = new WebAssembly.Module(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')));
      const instance = new WebAssembly.Instance(wasmModule, imports);
      receiveInstance(instance);
      return instance.exports;
    },
  });
}
