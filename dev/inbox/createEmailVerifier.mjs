/** Returns a function that requests a code, reads it from the mail and verifies it. */
export function createEmailVerifier({ apiUrl, listMessages }) {
  const lastVerificationByEmail = new Map();

  async function postJson(path, body) {
    const response = await fetch(apiUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `POST ${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    return response;
  }

  async function verifyEmail(email) {
    // The API responds only after the SMTP server has accepted the mail.
    await postJson('/auth/code/request', { email });
    const { code } = listMessages(email).find(message => message.code);
    const response = await postJson('/auth/code/verify', { email, code });
    return response.json();
  }

  // A new code invalidates the previous one, so calls for one address are serialised.
  return email => {
    const verification = Promise.allSettled([
      lastVerificationByEmail.get(email),
    ]).then(() => verifyEmail(email));
    lastVerificationByEmail.set(email, verification);
    return verification;
  };
}
