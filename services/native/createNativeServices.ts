import KeepAwake from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import {Config} from 'react-native-config';
import type {Services} from '../Services';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {createAndroidPermissionService} from './androidPermissionService';
import {
  createAndroidBackgroundTimer,
  createIosBackgroundTimer,
} from './backgroundTimer';
import {clock} from './clock';
import {getDeviceLocale} from './deviceLocale';
import {documentPicker} from './documentPicker';
import {
  createAndroidFeedbackPlayer,
  createIosFeedbackPlayer,
} from './feedbackPlayer';
import {fileStore} from './fileStore';
import {IosDateTimePicker} from './IosDateTimePicker';
import {iosPermissionService} from './iosPermissionService';
import {
  createLocationSource,
  type NativeLocationSource,
} from './locationSource';
import {createSatelliteMap} from './map/createSatelliteMap';
import {
  createAndroidNotificationService,
  createIosNotificationService,
} from './notificationService';
import {createPdfRenderer} from './pdfRenderer';
import {photoPicker} from './photoPicker';
import {createSettingsStore} from './settingsStore';
import {shareService} from './shareService';
import {createSqlDatabase} from './sqlDatabase';

interface NativeServices extends Services {
  locationSource: NativeLocationSource;
}

function createAndroidServices() {
  return {
    backgroundTimer: createAndroidBackgroundTimer(),
    feedbackPlayer: createAndroidFeedbackPlayer(),
    notificationService: createAndroidNotificationService(),
    permissionService: createAndroidPermissionService(),
    DateTimePicker: AndroidDateTimePicker,
  };
}

function createIosServices() {
  return {
    backgroundTimer: createIosBackgroundTimer(),
    feedbackPlayer: createIosFeedbackPlayer(),
    notificationService: createIosNotificationService(),
    permissionService: iosPermissionService,
    DateTimePicker: IosDateTimePicker,
  };
}

export function createNativeServices(): NativeServices {
  const mapboxToken = Config.MAPBOX_ACCESS_TOKEN?.trim();

  return {
    ...(Platform.OS === 'android'
      ? createAndroidServices()
      : createIosServices()),
    clock,
    documentPicker,
    fileStore,
    locationSource: createLocationSource(),
    pdfRenderer: createPdfRenderer(),
    photoPicker,
    settingsStore: createSettingsStore(),
    shareService,
    sqlDatabase: createSqlDatabase(),
    getDeviceLocale,
    KeepAwake,
    SatelliteMap: mapboxToken ? createSatelliteMap(mapboxToken) : null,
  };
}
