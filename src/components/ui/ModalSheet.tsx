import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, useTheme } from '../../theme';
import { FadeIn } from './FadeIn';
import { ModalFrame } from './ModalFrame';
import { SheetHeader } from './SheetHeader';

export interface ModalSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

export function ModalSheet({
  isVisible,
  title,
  subtitle,
  onClose,
  children,
}: ModalSheetProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame
      isVisible={isVisible}
      label={title}
      alignment="flex-end"
      onClose={onClose}
    >
      <FadeIn style={styles.sheet}>
        <ScrollView
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
          {children}
        </ScrollView>
      </FadeIn>
    </ModalFrame>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radii }) => ({
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.lg, padding: spacing.lg },
}));
