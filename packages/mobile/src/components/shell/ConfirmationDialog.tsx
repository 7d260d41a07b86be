import { Modal, ScrollView, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { createStyles, radii, spacing } from '@/constants/theme';
import { resolveConfirmation, useConfirmationStore } from '@/store/confirmation';

export function ConfirmationDialog() {
  const styles = useStyles();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => resolveConfirmation(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
        <View style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => resolveConfirmation(true)}
          />
          <Button variant="secondary" label={cancelLabel} onPress={() => resolveConfirmation(false)} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.sm },
}));
