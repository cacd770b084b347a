/** Requests a sign-in code for `email` and returns it from the mail. */
export async function requestCode(server, email) {
  await server.api.post('/auth/code/request').send({ email }).expect(204);
  return server.sentMails.findLast(({ to }) => to === email).text.match(/\d{6}/)[0];
}
