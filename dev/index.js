import { createPhoneServices } from '../src/services/createPhoneServices';
import { registerDevApp } from './registerDevApp';

registerDevApp(createPhoneServices);
