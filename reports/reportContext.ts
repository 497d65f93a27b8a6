import type {Database} from '../database/connection';
import type {Settings} from '../models/settings';
import type {Services} from '../services/Services';
import type {Localization} from '../utils/localization';

/** What every export, backup and restore receives. */
export interface ReportContext {
  services: Pick<Services, 'clock' | 'fileStore' | 'pdfRenderer'>;
  database: Database;
  localization: Localization;
  settings: Settings;
  /** Receives the completed share of the work, from 0 to 1. */
  onProgress: (ratio: number) => void;
}
