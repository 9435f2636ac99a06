import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../runtime/routes';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Screen, ScreenScrollView } from '../../../ui/Screen';
import { Column } from '../../../ui/Stack';
import { SPACING, useScreenPadding, useSizeClass } from '../../../ui/theme';
import { GestureSection } from './settings/GestureSection';
import { PreviewSection } from './settings/PreviewSection';
import { ReadingSection } from './settings/ReadingSection';
import { useSettingsDraft } from './settings/useSettingsDraft';

/** The Settings tab. `children` follow its own sections. */
export function GestureSettingsScreen({ children }: PropsWithChildren) {
  const navigation = useAppNavigation();
  const padding = useScreenPadding();
  const hasColumns = useSizeClass() !== 'compact';
  const { draft, hasChanges, error, changeDraft, discardDraft, saveDraft } = useSettingsDraft();

  function openSetup(): void {
    // A draft would hide the settings that the set-up saves.
    discardDraft();
    navigation.navigate('GestureSetup');
  }

  const readingSection = <ReadingSection draft={draft} onChange={changeDraft} />;
  return (
    <Screen
      title="Settings"
      actions={
        <>
          {hasChanges && <Button variant="plain" label="Discard" onPress={discardDraft} />}
          <Button variant="primary" label="Save" disabled={!hasChanges} onPress={saveDraft} />
        </>
      }
    >
      {error && (
        <View style={[styles.error, { paddingHorizontal: padding }]}>
          <Notice severity="error" title={error} description="Your previous settings are kept." />
        </View>
      )}
      <ScreenScrollView>
        <Column gap="lg" style={hasColumns && styles.columns}>
          <Column fill={hasColumns} gap="lg">
            <GestureSection draft={draft} onChange={changeDraft} onOpenSetup={openSetup} />
            {hasColumns && readingSection}
          </Column>
          <Column fill={hasColumns} gap="lg">
            <PreviewSection draft={draft} onChange={changeDraft} />
            {!hasColumns && readingSection}
            {children}
          </Column>
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.xxl + SPACING.sm },
});
