import '@expo/metro-runtime';
import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/createDeviceServices';
import { HttpFontSearchClient } from './src/services/search/HttpFontSearchClient';
import { requireHttpsUrl } from './src/services/urls';

const apiUrl = requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);

registerApp(createDeviceServices(new HttpFontSearchClient(apiUrl)));
