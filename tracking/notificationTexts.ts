import type {TFunction} from 'i18next';
import type {Operation} from '../models/operation';
import {isPaused, type OperationRecord} from '../models/operationRecord';
import type {LocationBlocker} from '../models/permissions';
import type {NotificationText} from '../services/NotificationService';
import {formatVehicleName, joinDetails} from '../utils/textFormatters';

type TextKey =
  | 'service'
  | 'countingStopped'
  | 'storageWarning'
  | `reminder.${'paused' | 'idle' | 'targetReached'}`;

export function getFixedText(key: TextKey, t: TFunction): NotificationText {
  return {
    title: t(`notifications.${key}.title`),
    body: t(`notifications.${key}.body`),
  };
}

export function getTimedText(
  key: 'movedLoad' | 'test',
  time: string,
  t: TFunction,
): NotificationText {
  return {
    title: t(`notifications.${key}.title`, {time}),
    body: t(`notifications.${key}.body`),
  };
}

function describeOperation({snapshot}: Operation, t: TFunction): string {
  return joinDetails(
    snapshot.fieldName ?? snapshot.farmName,
    formatVehicleName(snapshot.vehicle, t),
  );
}

export function getLoadText(
  operation: Operation,
  time: string,
  t: TFunction,
): NotificationText {
  return {
    title: t('notifications.load.title', {
      loadNumber: operation.finalCount,
      time,
    }),
    body: describeOperation(operation, t),
  };
}

export function getStatusText(
  record: OperationRecord,
  isSuspended: boolean,
  t: TFunction,
): NotificationText {
  const activity = isPaused(record) ? 'paused' : 'counting';
  return {
    title: joinDetails(
      t(`notifications.status.${isSuspended ? 'suspended' : activity}`),
      t('common.loadCount', {count: record.operation.finalCount}),
    ),
    body: describeOperation(record.operation, t),
  };
}

export function getLocationWarningText(
  blocker: LocationBlocker | null,
  t: TFunction,
): NotificationText {
  return {
    title: t('notifications.locationWarning.title'),
    body: t(`notifications.locationWarning.${blocker ?? 'no_fixes'}`),
  };
}
