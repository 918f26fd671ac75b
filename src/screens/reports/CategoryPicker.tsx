import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportCategory } from '../../api/generated';
import { zReportCategory } from '../../api/generated/zod.gen';
import { CATEGORY_ICONS } from '../../components/reports/categoryIcons';
import { AppText, Icon, Touchable } from '../../components/ui';
import { createStyleHook } from '../../theme';

interface CategoryPickerProps {
  value: ReportCategory | null;
  onChange: (category: ReportCategory) => void;
}

export function CategoryPicker({
  value,
  onChange,
}: CategoryPickerProps): ReactElement {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('categoryLabel')} style={styles.grid}>
      {zReportCategory.options.map(category => {
        const isSelected = category === value;
        const label = t(`category.${category}`);
        return (
          <Touchable
            key={category}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={CATEGORY_ICONS[category]}
              size="md"
              color={isSelected ? 'primary' : 'textMuted'}
            />
            <AppText
              variant="smallStrong"
              color={isSelected ? 'primary' : 'text'}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, tones, spacing, radii, sizes, borderWidths, isCompact }) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    option: {
      flexGrow: 1,
      flexBasis: isCompact ? '100%' : '40%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.button,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
      borderWidth: borderWidths.thin,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: tones.primary.tint,
      boxShadow: `0 0 0 ${borderWidths.thin}px ${colors.primary}`,
    },
  }),
);
