import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { Dirs, FileSystem } from 'react-native-file-access';
import { getLocales } from 'react-native-localize';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import NativePermissions from 'react-native-permissions';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { Services } from '../services';
import { getServerUrls, hasGoogleMapsKey } from './buildConfig';
import { FastImageView } from './FastImageView';
import { createFileStore } from './fileAccess';
import { createLocationService } from './geolocation';
import { GoogleMap } from './GoogleMap';
import { clearImageCaches } from './imageCaches';
import { pickPhotos, takePhoto } from './imagePicker';
import { resizePhoto } from './imageResizer';
import { secureStorage } from './keychain';
import { createNetworkService } from './netInfo';
import { createDatabase, openConnection } from './nitroSqlite';
import { createNotificationService } from './notifee';
import { createPermissionService } from './permissions';
import { createShareService } from './share';

/**
 * A subdirectory, because the database and the keychain's files are in the documents directory too.
 * android/app/src/main/res/xml/file_provider_paths.xml names it as well.
 */
const FILE_STORE_DIRECTORY = `${Dirs.DocumentDir}/store`;

export function createNativeServices(): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const files = createFileStore(FileSystem, FILE_STORE_DIRECTORY);

  return {
    ...getServerUrls(platform),
    database: createDatabase(() => openConnection(NitroSQLite, 'vieiro.sqlite')),
    files,
    settingsStorage: createAsyncStorage('settings'),
    secureStorage,
    location: createLocationService(Geolocation),
    permissions: createPermissionService(
      NativePermissions,
      platform,
      createAsyncStorage('blocked-permissions'),
    ),
    network: createNetworkService(),
    photoPicker: { takePhoto, pickPhotos, resizePhoto },
    ImageView: FastImageView,
    clearImageCaches,
    notifications: createNotificationService(),
    OnlineMap: hasGoogleMapsKey(platform) ? GoogleMap : null,
    device: {
      platform,
      appVersion: getVersion(),
      preferredLanguageTags: getLocales().map((locale) => locale.languageTag),
    },
    links: { openUrl: (url) => Linking.openURL(url) },
    share: createShareService(files),
    clock: { getTimeMs: () => Date.now() },
    safeAreaMetrics: initialWindowMetrics,
  };
}
