import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';

import { colors, radii } from '@/constants/theme';

interface SheetProps<Content> {
  /** The sheet is open while content is not null. Pass a stable reference, such as state. */
  content: Content | null;
  renderContent: (content: Content) => ReactNode;
  /** Set to false when the sheet describes what is behind it. */
  dimsBackdrop?: boolean;
  onClose: () => void;
}

export function Sheet<Content>({
  content,
  renderContent,
  dimsBackdrop = true,
  onClose,
}: SheetProps<Content>): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<ActionSheetRef>(null);
  const isOpen = content !== null;

  // The last content stays rendered during the closing animation.
  const [visibleContent, setVisibleContent] = useState(content);
  if (isOpen && content !== visibleContent) setVisibleContent(content);

  useEffect(() => {
    const sheet = sheetRef.current;
    if (isOpen) sheet?.show();
    else if (sheet?.isOpen()) sheet.hide();
  }, [isOpen]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      defaultOverlayOpacity={dimsBackdrop ? 0.55 : 0.1}
      backdropProps={{ role: 'button', 'aria-label': t('close') }}
      containerStyle={sheetSurfaceStyle}
      indicatorStyle={styles.indicator}
      onClose={onClose}
    >
      <View style={{ maxHeight: height * 0.8 }}>
        {visibleContent !== null && renderContent(visibleContent)}
      </View>
    </ActionSheet>
  );
}

export const sheetSurfaceStyle = {
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
  borderTopWidth: 1,
  borderColor: colors.cardOutline,
  backgroundColor: colors.screen,
};

const styles = StyleSheet.create({
  indicator: { width: 40, height: 5, marginVertical: 9, backgroundColor: colors.sheetHandle },
});
