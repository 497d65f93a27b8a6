import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SvgProps} from 'react-native-svg';
import {useColors} from '../../context/ThemeContext';
import {useIsCompact} from '../hooks/useIsCompact';
import {AppText} from './AppText';
import {Card} from './Card';

interface EmptyStateProps extends PropsWithChildren {
  artwork: FC<SvgProps>;
  title: string;
  message: string;
}

/** `children` are the buttons that lead out of the state. */
export function EmptyState({
  artwork: Artwork,
  title,
  message,
  children,
}: EmptyStateProps) {
  const {artworkBackground} = useColors();
  const height = useIsCompact() ? 132 : 192;
  return (
    <Card>
      <View
        aria-hidden
        style={[styles.artwork, {height, backgroundColor: artworkBackground}]}>
        <Artwork width="100%" height="100%" />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: {marginBottom: 8, padding: 16, borderRadius: 12},
  message: {marginTop: -4, marginBottom: 4},
});
