import {Mutex} from 'async-mutex';

/** Concurrent backups would share a file, and restores the staging tables. */
export const backupMutex = new Mutex();
