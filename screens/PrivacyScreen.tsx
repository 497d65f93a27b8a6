import {View} from 'react-native';
import {AppText} from '../components/common/AppText';
import {Card} from '../components/common/Card';
import {
  MapPin,
  Satellite,
  Share2,
  Smartphone,
} from '../components/common/icons';
import {IconTile} from '../components/common/IconTile';
import {layout} from '../components/common/layout';
import {BottomInset, Screen, ScreenContent} from '../components/common/Screen';
import type {ScreenProps} from '../navigation/routes';
import {useLocalization} from '../redux/hooks/hooks';

const SECTIONS = [
  {key: 'storage', icon: Smartphone},
  {key: 'location', icon: MapPin},
  {key: 'imagery', icon: Satellite},
  {key: 'sharing', icon: Share2},
] as const;

export function PrivacyScreen({navigation}: ScreenProps<'Privacy'>) {
  const {t} = useLocalization();
  return (
    <Screen
      title={t('settings.privacy.title')}
      description={t('settings.privacy.description')}
      onBack={() => navigation.goBack()}>
      <ScreenContent>
        {SECTIONS.map(({key, icon}) => (
          <Card key={key}>
            <View style={layout.row}>
              <IconTile icon={icon} />
              <AppText role="heading" variant="heading">
                {t(`settings.privacy.${key}.title`)}
              </AppText>
            </View>
            <AppText color="textMuted">
              {t(`settings.privacy.${key}.text`)}
            </AppText>
          </Card>
        ))}
        <BottomInset />
      </ScreenContent>
    </Screen>
  );
}
