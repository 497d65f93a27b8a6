import {StyleSheet, View} from 'react-native';
import type {PermissionKind, PermissionStatus} from '../../models/permissions';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {BatteryCharging, Bell, Check, Lock, MapPin} from '../common/icons';
import {IconTile} from '../common/IconTile';
import {layout} from '../common/layout';
import {usePermissionActions} from './usePermissionActions';

const PERMISSION_ICONS = {
  location: MapPin,
  backgroundLocation: Lock,
  notifications: Bell,
  batteryExemption: BatteryCharging,
};

interface PermissionCardProps {
  kind: PermissionKind;
  status: PermissionStatus;
  /** Emphasizes the button of the permission to grant next. */
  isNext: boolean;
  isDisabled: boolean;
}

export function PermissionCard({
  kind,
  status,
  isNext,
  isDisabled,
}: PermissionCardProps) {
  const {t} = useLocalization();
  const {requestPermission, openSettings} = usePermissionActions();
  const title = t(`permissions.kind.${kind}.title`);
  const variant = isNext ? 'primary' : 'secondary';

  return (
    <Card style={styles.card}>
      <View style={layout.wrappingRow}>
        <View style={[layout.row, styles.title]}>
          <IconTile icon={PERMISSION_ICONS[kind]} />
          <AppText variant="heading">{title}</AppText>
        </View>
        {status === 'granted' && (
          <Badge tone="success" icon={Check} label={t('permissions.allowed')} />
        )}
        {status === 'denied' && (
          <Button
            variant={variant}
            size="small"
            label={t('permissions.allow')}
            accessibilityLabel={`${t('permissions.allow')}: ${title}`}
            isDisabled={isDisabled}
            onPress={() => requestPermission(kind)}
          />
        )}
      </View>
      <AppText variant="caption" color="textMuted">
        {t(`permissions.kind.${kind}.reason`)}
      </AppText>
      {status === 'blocked' && (
        <Button
          variant={variant}
          size="small"
          label={t('permissions.allowInSettings')}
          accessibilityLabel={`${t('permissions.allowInSettings')}: ${title}`}
          onPress={() => openSettings(kind)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, paddingVertical: 14},
  title: {flexGrow: 1, flexShrink: 1},
});
