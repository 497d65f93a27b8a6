import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Logo} from '../assets/svgs';
import {AppText} from '../components/common/AppText';
import {Button} from '../components/common/Button';
import {CurvedBanner} from '../components/common/CurvedBanner';
import {layout} from '../components/common/layout';
import {ScreenContent, ScreenFooter} from '../components/common/Screen';
import {useUpdateSettings} from '../components/hooks/useUpdateSettings';
import {PermissionList} from '../components/permissions/PermissionList';
import {useColors} from '../context/ThemeContext';
import {useAppSelector, useLocalization} from '../redux/hooks/hooks';
import {selectLocationBlocker} from '../redux/slices/permissionsSlice';

export function OnboardingScreen() {
  const {t} = useLocalization();
  const {background, header} = useColors();
  const insets = useSafeAreaInsets();
  const updateSettings = useUpdateSettings();
  const canCount = useAppSelector(selectLocationBlocker) === null;

  return (
    <View style={[layout.fill, {backgroundColor: background}]}>
      <View style={{height: insets.top, backgroundColor: header}} />
      <ScreenContent>
        <CurvedBanner overlap={76}>
          <View style={styles.introduction}>
            <Logo width={72} height={72} />
            <AppText role="heading" variant="title" color="onHeader" isCentered>
              {t('permissions.onboarding.title')}
            </AppText>
            <AppText color="onHeader" isCentered>
              {t('permissions.onboarding.description')}
            </AppText>
          </View>
        </CurvedBanner>
        <PermissionList />
      </ScreenContent>
      <ScreenFooter>
        <Button
          variant={canCount ? 'primary' : 'secondary'}
          label={t(
            canCount
              ? 'permissions.onboarding.continue'
              : 'permissions.onboarding.skip',
          )}
          onPress={() => updateSettings({hasCompletedOnboarding: true})}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
});
