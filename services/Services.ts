import type {ComponentType} from 'react';
import type {DeviceLocale} from '../models/settings';
import type {BackgroundTimer} from './BackgroundTimer';
import type {Clock} from './Clock';
import type {DateTimePickerProps} from './DateTimePicker';
import type {DocumentPicker} from './DocumentPicker';
import type {FeedbackPlayer} from './FeedbackPlayer';
import type {FileStore} from './FileStore';
import type {LocationSource} from './LocationSource';
import type {NotificationService} from './NotificationService';
import type {PdfRenderer} from './PdfRenderer';
import type {PermissionService} from './PermissionService';
import type {PhotoPicker} from './PhotoPicker';
import type {SatelliteMapProps} from './SatelliteMap';
import type {SettingsStore} from './SettingsStore';
import type {ShareService} from './ShareService';
import type {SqlDatabase} from './SqlDatabase';

/** Every device capability. An entry point creates them and passes them in. */
export interface Services {
  backgroundTimer: BackgroundTimer;
  clock: Clock;
  documentPicker: DocumentPicker;
  feedbackPlayer: FeedbackPlayer;
  fileStore: FileStore;
  locationSource: LocationSource;
  notificationService: NotificationService;
  pdfRenderer: PdfRenderer;
  permissionService: PermissionService;
  photoPicker: PhotoPicker;
  settingsStore: SettingsStore;
  shareService: ShareService;
  sqlDatabase: SqlDatabase;
  getDeviceLocale: () => DeviceLocale;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Keeps the screen on while it is mounted. */
  KeepAwake: ComponentType;
  /** Null when the build has no map token. */
  SatelliteMap: ComponentType<SatelliteMapProps> | null;
}
