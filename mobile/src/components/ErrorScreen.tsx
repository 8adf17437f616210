import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  EmptyState,
  Notice,
  SCREEN_CONTENT_STYLE,
  ScreenFrame,
  SPACING,
} from '../design-system';
import { translate } from '../i18n';

interface ErrorScreenProps {
  onRetry: () => void;
  /** Omitted when there is no previous screen. */
  onBack?: () => void;
}

export function ErrorScreen({ onRetry, onBack }: ErrorScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
        <EmptyState
          icon="construct"
          accent="copper"
          title={translate('about.crash.title')}
          message={translate('about.crash.message')}
        />
        <View style={[styles.actions, { paddingBottom: insets.bottom }]}>
          <Notice icon="lock-closed-outline" message={translate('about.crash.privacy')} />
          <Button label={translate('common.retry')} icon="refresh" onPress={onRetry} />
          {onBack && (
            <Button variant="secondary" label={translate('about.crash.goBack')} onPress={onBack} />
          )}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.md } });
