import { Modal, ScrollView, View } from 'react-native';
import { themedStyles } from '../theme/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';

/** Open for as long as it is rendered. Either button closes it. */
export default function ConfirmDialog({
  title,
  message,
  action,
  isDestructive,
  onConfirm,
  onClose,
}) {
  const styles = useStyles();
  function confirm() {
    onClose();
    onConfirm();
  }
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.shade} contentContainerStyle={styles.centre}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <AppText role="heading" variant="banner" tone="heading" centered>
            {title}
          </AppText>
          <AppText centered>{message}</AppText>
          <View style={styles.buttons}>
            <Button title="Cancel" look="outlined" style={styles.button} onPress={onClose} />
            <Button
              title={action}
              look={isDestructive ? 'danger' : 'main'}
              style={styles.button}
              onPress={confirm}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, raised }) => ({
  shade: { backgroundColor: colors.backdrop },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
  dialog: {
    ...raised,
    width: '100%',
    maxWidth: 440,
    gap: 15,
    padding: 20,
    borderRadius: 20,
    backgroundColor: colors.paper,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1 },
}));
