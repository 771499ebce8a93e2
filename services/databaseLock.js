/** A phone runs one instance of the app, so there is nothing to lock. */
export async function acquireDatabaseLock() {}
