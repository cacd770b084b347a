const FIND_USER_SQL = `
  select id, email, password_hash, is_email_verified, role, tier, token_version, revision, created_at
  from users where id = ? and deleted_at is null`;

/** Every request runs this statement, so it has a name under which PostgreSQL keeps its plan. */
export async function findUserById(database, id) {
  const { rows } = await database.raw(FIND_USER_SQL, [id]).options({ name: 'findUserById' });
  return rows[0];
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
