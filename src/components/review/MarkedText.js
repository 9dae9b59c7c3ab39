import { Text } from 'react-native';
import { themedStyles } from '../../theme/theme.js';

/** Runs of letters inside a text. Those that differ are underlined as well as coloured. */
export default function MarkedText({ runs }) {
  const styles = useStyles();
  return runs.map(({ text, differs }, index) =>
    differs ? (
      <Text key={index} style={styles.differs}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = themedStyles(({ colors }) => ({
  differs: { color: colors.diff, fontWeight: 'bold', textDecorationLine: 'underline' },
}));
