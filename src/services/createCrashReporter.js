import Bugsnag from '@bugsnag/expo';

const UNSAFE_METADATA_SECTIONS = [
  'error cause',
  'notify()',
  'promise rejection tracking',
  'ErrorUtils globalHandler',
];

/** Leaves the error class, the stack and the device model. Messages can quote health data. */
function scrubEvent(event) {
  for (const error of event.errors) {
    // The stack parser reads the further lines of a multi-line message as frames.
    error.stacktrace = error.stacktrace.filter(
      ({ file }) => file && !error.errorMessage.includes(file),
    );
    error.errorMessage = '[removed]';
  }
  for (const section of UNSAFE_METADATA_SECTIONS) event.clearMetadata(section);
  event.setUser();
  event.device.id = undefined;
}

/** Reports to Bugsnag when `apiKey` is set, otherwise to the device log. */
export function createCrashReporter(apiKey) {
  if (!apiKey) return { reportError: (error) => console.error(error) };

  const client = Bugsnag.start({
    apiKey,
    enabledBreadcrumbTypes: [],
    autoTrackSessions: false,
    logger: null,
    onError: scrubEvent,
  });
  return { reportError: (error) => client.notify(error) };
}
