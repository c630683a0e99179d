import { expect } from '@playwright/test';
import axios from 'axios';
import { INBOX_URL } from './settings';

const inbox = axios.create({ baseURL: INBOX_URL, proxy: false });

/** @returns {Promise<{ subject: string, text: string, code: string | null }[]>} Newest first. */
export async function listMail(email) {
  return (await inbox.get('/messages', { params: { email } })).data;
}

/** Waits until `email` has `messageCount` messages, and returns the newest one's code. */
export async function readCode(email, messageCount = 1) {
  await expect
    .poll(async () => (await listMail(email)).length)
    .toBeGreaterThanOrEqual(messageCount);
  return (await listMail(email))[0].code;
}

/** Runs the one-time code flow and returns the response of `/auth/code/verify`. */
export async function verifyEmail(email) {
  const { status, data } = await inbox.post('/verifications', null, {
    params: { email },
    validateStatus: null,
  });
  if (status !== 200) {
    throw new Error(`Verification of ${email} failed: ${data}`);
  }
  return data;
}
