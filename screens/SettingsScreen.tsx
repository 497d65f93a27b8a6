import {BackupCard} from '../components/backup/BackupCard';
import {CardList} from '../components/common/Card';
import {BottomInset, Screen, ScreenContent} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {SwitchRow} from '../components/common/SwitchRow';
import {ValueRow} from '../components/common/ValueRow';
import {SelectRow} from '../components/dialogs/SelectRow';
import {useUpdateSettings} from '../components/hooks/useUpdateSettings';
import {BusinessRow} from '../components/settings/BusinessRow';
import {AREA_UNITS} from '../models/area';
import {CURRENCIES} from '../models/price';
import {settingsSchema} from '../models/settings';
import type {ScreenProps} from '../navigation/routes';
import {version} from '../package.json';
import {
  useAppSelector,
  useLocalization,
  useSettings,
} from '../redux/hooks/hooks';
import {selectLocationBlocker} from '../redux/slices/permissionsSlice';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useLocalization();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const blocker = useAppSelector(selectLocationBlocker);

  return (
    <Screen
      title={t('settings.title')}
      description={t('settings.description')}
      onBack={() => navigation.goBack()}>
      <ScreenContent>
        <BackupCard />
        <SectionTitle>{t('settings.recordsSection')}</SectionTitle>
        <CardList>
          <BusinessRow business={settings} onChange={updateSettings} />
          <SelectRow
            label={t('settings.areaUnit')}
            options={AREA_UNITS.map(value => ({
              value,
              label: t(`settings.areaUnits.${value}`),
            }))}
            value={settings.areaUnit}
            onChange={areaUnit => updateSettings({areaUnit})}
          />
          <SelectRow
            label={t('settings.currency')}
            options={CURRENCIES.map(value => ({value, label: value}))}
            value={settings.currency}
            onChange={currency => updateSettings({currency})}
          />
        </CardList>
        <SectionTitle>{t('settings.displaySection')}</SectionTitle>
        <CardList>
          <SelectRow
            label={t('settings.language')}
            options={settingsSchema.shape.language.options.map(value => ({
              value,
              label: t(`settings.languages.${value}`),
            }))}
            value={settings.language}
            onChange={language => updateSettings({language})}
          />
          <SelectRow
            label={t('settings.theme')}
            options={settingsSchema.shape.theme.options.map(value => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={settings.theme}
            onChange={theme => updateSettings({theme})}
          />
          <SwitchRow
            label={t('settings.keepScreenAwake')}
            value={settings.keepScreenAwake}
            onChange={keepScreenAwake => updateSettings({keepScreenAwake})}
          />
        </CardList>
        <SectionTitle>{t('common.appName')}</SectionTitle>
        <CardList>
          <ValueRow
            label={t('permissions.title')}
            value={t(
              blocker ? 'settings.permissionsMissing' : 'permissions.ready',
            )}
            onPress={() => navigation.navigate('Permissions')}
          />
          <ValueRow
            label={t('settings.privacy.title')}
            value={t('settings.privacy.summary')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ValueRow label={t('settings.version')} value={version} />
        </CardList>
        <BottomInset />
      </ScreenContent>
    </Screen>
  );
}
