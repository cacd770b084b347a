import { createBrowserServices } from './browser/createBrowserServices';
import { registerDevApp } from './registerDevApp';

// The browser needs its own entry point: a development bundle includes both branches of a
// Platform.OS check, and the phone's services do not resolve for the web.
registerDevApp(createBrowserServices);
