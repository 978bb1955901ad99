import Config from 'react-native-config';
import type { DeviceInfo } from '../services';
import { resolveDebugUrls, resolveReleaseUrls, type ServerUrls } from './serverUrls';

export function getServerUrls(platform: DeviceInfo['platform']): ServerUrls {
  return __DEV__ ? resolveDebugUrls(Config, platform) : resolveReleaseUrls(Config);
}

export function hasGoogleMapsKey(platform: DeviceInfo['platform']): boolean {
  return Boolean(platform === 'ios' ? Config.GOOGLE_MAPS_IOS_KEY : Config.GOOGLE_MAPS_ANDROID_KEY);
}
