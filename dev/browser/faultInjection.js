const STATEMENT_METHOD_NAMES = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];

/**
 * Lets the console or a screenshot scene reach the failure and loading states. Statements that
 * match the RegExp `window.failedSqlPattern` throw; those that match `window.stalledSqlPattern`
 * never finish.
 */
export function withFaultInjection(platform) {
  async function openDatabase() {
    const connection = await platform.openDatabase();
    const wrapper = { isInTransactionAsync: () => connection.isInTransactionAsync() };
    for (const methodName of STATEMENT_METHOD_NAMES) {
      wrapper[methodName] = async (sql, ...parameters) => {
        if (window.failedSqlPattern?.test(sql)) {
          throw new Error(`Injected failure for a statement matching ${window.failedSqlPattern}`);
        }
        if (window.stalledSqlPattern?.test(sql)) {
          await new Promise(() => {});
        }
        return connection[methodName](sql, ...parameters);
      };
    }
    return wrapper;
  }
  return { ...platform, openDatabase };
}
