import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import Panel from './Panel.js';
import SpeakButton from './SpeakButton.js';

/** A phrase or word on the cream card. `children` are further buttons for its corner. */
export default function ItemCard({ face, showsMeaning, children }) {
  const { italian, spoken, note, english, literal } = face;
  return (
    <Panel style={styles.card}>
      <AppText variant={italian.length > 24 ? 'large' : 'display'} centered italian>
        {italian}
      </AppText>
      {note ? (
        <AppText variant="small" tone="green" centered>
          {note}
        </AppText>
      ) : null}
      <View aria-live="polite" style={styles.meaning}>
        {showsMeaning && (
          <AppText variant="strong" tone="accent" centered>
            {english}
          </AppText>
        )}
        {showsMeaning && literal && (
          <AppText tone="muted" centered>
            Literally: {literal}
          </AppText>
        )}
      </View>
      <View style={styles.corner}>
        <SpeakButton text={spoken} />
        {children}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 20, paddingBottom: 5 },
  meaning: { minHeight: 24, gap: 5 },
  corner: { flexDirection: 'row', justifyContent: 'flex-end', marginRight: -10 },
});
