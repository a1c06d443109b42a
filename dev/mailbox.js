/** Returns the newest code that the development or stand-in server sent to `email`. */
export async function readEmailedCode(serverUrl, email) {
  const response = await fetch(`${serverUrl}/dev/mailbox`);
  const messages = await response.json();
  const { subject } = messages.find(({ to }) => to.includes(email));
  return subject.match(/\b\d{6}\b/)[0];
}
