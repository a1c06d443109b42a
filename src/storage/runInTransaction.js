export async function runInTransaction(executeSql, callback) {
  await executeSql('BEGIN IMMEDIATE', []);
  try {
    const result = await callback();
    await executeSql('COMMIT', []);
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    // ROLLBACK then fails, and its error must not replace the cause.
    await executeSql('ROLLBACK', []).catch(() => {});
    throw error;
  }
}
