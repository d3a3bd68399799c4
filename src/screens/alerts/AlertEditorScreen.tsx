import { type ComponentRef, type ReactNode, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import type { AlertDraft } from '@/models/alerts/alertRule';

import type { ScreenProps } from '../screenProps';
import { FrontsField } from './fields/FrontsField';
import { NameField } from './fields/NameField';
import { QuietHoursField } from './fields/QuietHoursField';
import { SeverityField } from './fields/SeverityField';
import { StraitsField } from './fields/StraitsField';
import { useRuleEditor } from './useRuleEditor';

export function AlertEditorScreen({ navigation, route }: ScreenProps<'AlertEditor'>): ReactNode {
  const { t } = useTranslation(['alerts', 'app']);
  const { ruleId } = route.params;
  const form = useFormContext<AlertDraft>();
  const editor = useRuleEditor(ruleId);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function submitForm(): void {
    // Both fields that can be invalid are at the top.
    const showErrors = (): void => scrollRef.current?.scrollTo({ y: 0 });
    void form.handleSubmit(editor.saveRule, showErrors)();
  }

  return (
    <>
      <ScreenHeader>
        <View style={styles.header}>
          <TextButton
            label={t('app:cancel')}
            color={colors.textSecondary}
            onPress={navigation.goBack}
          />
          <Text variant="section" role="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {ruleId ? t('editor.editTitle') : t('editor.newTitle')}
          </Text>
          <TextButton label={t('editor.save')} onPress={submitForm} />
        </View>
      </ScreenHeader>
      {editor.hasFailed && <ErrorBanner message={t('saveFailed')} />}
      <ScrollPage ref={scrollRef} automaticallyAdjustKeyboardInsets>
        {editor.isFirstRule && (
          <Text variant="metadata" style={styles.note}>
            {t('editor.permissionNote')}
          </Text>
        )}
        <NameField />
        <FrontsField />
        <SeverityField />
        <QuietHoursField />
        <StraitsField onOpenPicker={() => navigation.navigate('StraitPicker')} />
        {ruleId !== undefined && (
          <Button
            variant="destructive"
            label={t('editor.delete')}
            onPress={() => editor.deleteRule(ruleId)}
          />
        )}
      </ScrollPage>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
  },
  note: { paddingHorizontal: 14 },
});
