import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles, TOUCH } from '../theme/theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

export default function Header({ title, onBack, children }) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <View style={[styles.line, !onBack && styles.indented]}>
        {onBack && <IconButton icon="arrow-back" tone="onFill" label="Back" onPress={onBack} />}
        <View style={styles.pill}>
          <AppText role="heading" variant="title" tone="onFill" maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
        </View>
        <View style={styles.spacer} />
        {children}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: { backgroundColor: colors.bar },
  line: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH + 4, paddingRight: 5 },
  indented: { paddingLeft: 10 },
  pill: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 8,
    backgroundColor: colors.navy,
  },
  spacer: { flex: 1 },
}));
