import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, sizes }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    padding: spacing.xs,
  },
  title: { flex: 1, paddingRight: spacing.sm },
}));
