/** expo-sqlite's async API over real SQLite. Databases last, by name, until `sqliteDevice.erase`. */
import initSqlJs from 'sql.js';

type Fault = { nth: number; matching: RegExp; strike: () => Promise<never> };
type Where = { nth?: number; matching?: RegExp };

let engine;
let faults: Fault[] = [];
let launch = 0;
const databases = new Map();
const statements: string[] = [];
const never = () => new Promise<never>(() => {});

/** Resolves once the fault has struck. */
function addFault({ nth = 1, matching = /(?:)/ }: Where, outcome: () => Promise<never>) {
  return new Promise<void>((struck) => {
    const strike = () => {
      struck();
      return outcome();
    };
    faults.push({ nth, matching, strike });
  });
}

async function perform(sql: string, openedIn: number, action) {
  if (openedIn !== launch) return never();
  statements.push(sql);
  const due = faults.filter((fault) => fault.matching.test(sql) && --fault.nth === 0);
  return due[0] ? due[0].strike() : action();
}

function bindings(params) {
  const [first] = params;
  const isCollection = typeof first === 'object' && first !== null && !ArrayBuffer.isView(first);
  return isCollection ? first : params;
}

function query(database, sql: string, params) {
  const statement = database.prepare(sql);
  try {
    statement.bind(bindings(params));
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** Drops any open transaction. The savepoint opens one where there is none to roll back. */
const disconnect = (database) => database.exec('SAVEPOINT closing; ROLLBACK');

function connect(database) {
  const openedIn = launch;
  let closed = false;
  const run = (sql: string, action) =>
    perform(sql, openedIn, () => {
      if (closed) throw new Error('Access to closed resource');
      return action();
    });
  const execAsync = (sql: string) => run(sql, () => void database.exec(sql));

  return {
    execAsync,
    getAllAsync: (sql, ...params) => run(sql, () => query(database, sql, params)),
    getFirstAsync: (sql, ...params) => run(sql, () => query(database, sql, params)[0] ?? null),
    runAsync: (sql, ...params) =>
      run(sql, () => {
        query(database, sql, params);
        const counts = 'SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId';
        return query(database, counts, [])[0];
      }),
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
    closeAsync: () =>
      run('CLOSE', () => {
        closed = true;
        disconnect(database);
      }),
  };
}

export async function openDatabaseAsync(name: string) {
  const openedIn = launch;
  const { Database } = await (engine ??= initSqlJs());
  return perform(`OPEN ${name}`, openedIn, () => {
    if (!databases.has(name)) databases.set(name, new Database());
    return connect(databases.get(name));
  });
}

/** Faults count statements from now. Opening a database is the statement `OPEN <name>`. */
export const sqliteDevice = {
  /** Every statement since the last launch. */
  statements,
  fail: (where: Where = {}, message = 'database or disk is full') =>
    addFault(where, () => Promise.reject(new Error(message))),
  hang: (where: Where = {}) => addFault(where, never),
  /** The process dies: open transactions roll back and its connections never answer again. */
  kill() {
    launch += 1;
    statements.length = 0;
    databases.forEach(disconnect);
  },
  erase() {
    sqliteDevice.kill();
    faults = [];
    databases.forEach((database) => database.close());
    databases.clear();
  },
};
