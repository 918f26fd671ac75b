import type { ReactElement } from 'react';
import { createStyleHook } from '../../theme';
import { AppText } from './AppText';

/** The small heading above a card or a group of cards. */
export function SectionHeading({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      role="heading"
      variant="smallStrong"
      color="textSecondary"
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  heading: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
}));
