import {registerApp} from './src/registerApp';
import {createDeviceServices} from './src/services/createDeviceServices';

// Babel inlines both variables when it builds the release bundle.
const apiUrl = process.env.PROOFLINE_API_URL;
const googleWebClientId = process.env.PROOFLINE_GOOGLE_WEB_CLIENT_ID;

if (!apiUrl?.startsWith('https://')) {
  throw new Error(`PROOFLINE_API_URL must start with https://, but is ${apiUrl}`);
}

registerApp(apiUrl, createDeviceServices({googleWebClientId}));
