function ignoreMissingUser(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

export async function hasAuthUser(auth, uid) {
  return Boolean(await auth.getUser(uid).catch(ignoreMissingUser));
}

export async function deleteAuthUser(auth, uid) {
  await auth.deleteUser(uid).catch(ignoreMissingUser);
}
