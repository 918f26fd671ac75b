import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  onClose,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isExtraCompact } = useTheme();
  const subtitleText = subtitle !== undefined && (
    <AppText variant="small" color="textMuted">
      {subtitle}
    </AppText>
  );
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {!isExtraCompact && subtitleText}
        </View>
        <IconButton
          icon="close"
          variant="filled"
          label={t('close')}
          onPress={onClose}
        />
      </View>
      {isExtraCompact && subtitleText}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, justifyContent: 'center' },
}));
