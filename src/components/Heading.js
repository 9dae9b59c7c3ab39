import { StyleSheet } from 'react-native';
import AppText from './AppText.js';

export default function Heading({ children }) {
  return (
    <AppText role="heading" variant="title" tone="heading" centered style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 10, textTransform: 'uppercase' },
});
