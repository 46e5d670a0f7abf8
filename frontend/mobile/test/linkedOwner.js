import * as host from '@/device/host';
import { loadAccount } from '@/services/account/accountService';
import { signIn } from '@/services/account/linkService';
import { startLocalServer } from '../../../e2e/support/localServer';
import { answerSignIn, standInAt } from '../../../e2e/support/standIn';
import { givenOwner } from './fixtures';
import { signInPage } from './natives/react-native-inappbrowser-reborn';

export { answerSignIn, VINS } from '../../../e2e/support/standIn';

const standIn = {};

/** Runs the real broker and stand-in for a test file. Returns the stand-in's controls, reset for each test. */
export function withStandIn() {
  let server;
  beforeAll(async () => {
    server = await startLocalServer();
    Object.assign(standIn, standInAt(server.origin));
  });
  beforeEach(async () => {
    jest.spyOn(host, 'localOrigin').mockReturnValue(server.origin);
    signInPage.answer = answerSignIn;
    await standIn.reset();
  });
  afterAll(() => server.stop());
  return standIn;
}

/** `givenOwner`, signed in, with the stand-in's log empty. */
export async function givenLinkedOwner(vehicle) {
  await givenOwner(vehicle);
  await signIn();
  await standIn.clearLog();
}

export const accountStatus = async () => (await loadAccount()).status;

/** The kind of error with which a call fails, or null. */
export const failureOf = promise =>
  promise.then(
    () => null,
    ({ kind }) => kind,
  );
