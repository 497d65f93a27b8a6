import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../context/ThemeContext';
import {useRequiredContext} from '../../context/useRequiredContext';
import {useLocalization} from '../../redux/hooks/hooks';
import {Button} from '../common/Button';
import {TriangleAlert} from '../common/icons';
import {Notice} from '../common/Notice';

export interface FailureText {
  title: string;
  message: string;
}

type SetFailure = (failure: FailureText | null) => void;

const FailureContext = createContext<FailureText | null>(null);
const SetFailureContext = createContext<SetFailure | null>(null);

export function useSetFailure(): SetFailure {
  return useRequiredContext(SetFailureContext, 'SetFailureContext');
}

/** Holds the message about the last user action, if that action failed. */
export function FailureProvider({children}: PropsWithChildren) {
  const [failure, setFailure] = useState<FailureText | null>(null);

  useEffect(() => {
    if (failure) {
      AccessibilityInfo.announceForAccessibility(
        `${failure.title}. ${failure.message}`,
      );
    }
  }, [failure]);

  return (
    <SetFailureContext value={setFailure}>
      <FailureContext value={failure}>{children}</FailureContext>
    </SetFailureContext>
  );
}

/** Stays until it is closed or the next action starts. */
export function FailureBanner() {
  const {t} = useLocalization();
  const {scrim} = useColors();
  const insets = useSafeAreaInsets();
  const failure = useContext(FailureContext);
  const setFailure = useSetFailure();

  return (
    failure && (
      <Notice
        tone="danger"
        icon={TriangleAlert}
        {...failure}
        style={[
          styles.banner,
          {top: insets.top, boxShadow: `0 4px 24px ${scrim}`},
        ]}>
        <Button
          variant="secondary"
          size="small"
          label={t('common.close')}
          onPress={() => setFailure(null)}
        />
      </Notice>
    )
  );
}

const styles = StyleSheet.create({
  banner: {position: 'absolute', left: 0, right: 0, margin: 8},
});
