import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { usePresence } from './presence';
import { resumeSession, useSession } from './session';

const TASK = 'send-entries';
/** The shortest that either system allows. */
const EVERY_MINUTES = 15;

// The system may start the app for this alone, with no screen, so the entry file imports it.
defineTask(TASK, async () => {
  await resumeSession();
  const session = useSession.getState();
  if (session.status === 'signedIn') {
    // The task runs only with a network, of which a sleeping app has not heard.
    usePresence.setState({ online: true });
    await session.workspace.sendWaiting();
  }
  return BackgroundTaskResult.Success;
});

// Where the system refuses, entries still go whenever the app is opened or put away.
registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(() => undefined);
