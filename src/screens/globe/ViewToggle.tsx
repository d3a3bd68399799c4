import { faEarthAfrica } from '@fortawesome/free-solid-svg-icons/faEarthAfrica';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';

export type ViewMode = 'globe' | 'list';

const OPTIONS = [
  { mode: 'globe', icon: faEarthAfrica },
  { mode: 'list', icon: faListUl },
] as const;

interface ViewToggleProps {
  viewMode: ViewMode;
  onChange: (viewMode: ViewMode) => void;
}

export function ViewToggle({ viewMode, onChange }: ViewToggleProps): ReactNode {
  const { t } = useTranslation('globe');
  return (
    <Glass role="radiogroup" style={styles.toggle}>
      {OPTIONS.map(({ mode, icon }) => (
        <Touchable
          key={mode}
          role="radio"
          label={t(`viewMode.${mode}`)}
          aria-checked={mode === viewMode}
          onPress={() => onChange(mode)}
          style={[styles.option, mode === viewMode && styles.checkedOption]}
        >
          <Icon
            icon={icon}
            size={18}
            color={mode === viewMode ? colors.text : colors.iconInactive}
          />
        </Touchable>
      ))}
    </Glass>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', marginLeft: 'auto', paddingHorizontal: 4, paddingVertical: 5 },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  checkedOption: { backgroundColor: colors.glassOutline },
});
