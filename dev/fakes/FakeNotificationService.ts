import type {
  NotificationChannelNames,
  NotificationKind,
  NotificationService,
  NotificationText,
} from '../../services/NotificationService';

export class FakeNotificationService implements NotificationService {
  channelNames: NotificationChannelNames | null = null;
  /** Every `show` call, oldest first. */
  readonly history: (NotificationText & {kind: NotificationKind})[] = [];
  readonly displayed = new Map<NotificationKind, NotificationText>();
  readonly scheduled = new Map<
    NotificationKind,
    NotificationText & {timestampMs: number}
  >();

  async createChannels(names: NotificationChannelNames) {
    this.channelNames = names;
  }

  async show(kind: NotificationKind, text: NotificationText) {
    this.history.push({kind, ...text});
    this.displayed.set(kind, text);
  }

  async schedule(
    kind: NotificationKind,
    text: NotificationText,
    timestampMs: number,
  ) {
    this.scheduled.set(kind, {...text, timestampMs});
  }

  async cancel(kind: NotificationKind) {
    this.displayed.delete(kind);
    this.scheduled.delete(kind);
  }

  listTitles(kind: NotificationKind): string[] {
    return this.history
      .filter(notification => notification.kind === kind)
      .map(notification => notification.title);
  }
}
