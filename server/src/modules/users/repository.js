export function findUserById(database, id) {
  return database('users').where({ id, deletedAt: null }).first();
}

export function findUserByEmail(database, email) {
  return database('users').where({ email }).first();
}

/** Returns the new user, or undefined when `fields.email` is taken. */
export async function insertUser(database, fields) {
  const [user] = await database('users').insert(fields).onConflict('email').ignore().returning('*');
  return user;
}

export async function updateUser(database, id, fields) {
  const [user] = await database('users').where({ id }).update(fields).returning('*');
  return user;
}

/** Returns the user, and serializes `transaction` with every other write of that user. */
export function lockUser(transaction, id) {
  return transaction('users').where({ id }).forNoKeyUpdate().first();
}
