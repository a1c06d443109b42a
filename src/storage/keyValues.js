import { eq } from 'drizzle-orm';
import { keyValues } from './schema';

export async function getValue(db, key) {
  const row = await db
    .select({ value: keyValues.value })
    .from(keyValues)
    .where(eq(keyValues.key, key))
    .get();
  return row?.value ?? null;
}

/** Stores a JSON value; null deletes the key. */
export async function setValue(db, key, value) {
  if (value === null) {
    await db.delete(keyValues).where(eq(keyValues.key, key));
    return;
  }
  await db
    .insert(keyValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: keyValues.key, set: { value } });
}
