import { View } from 'react-native';
import { themedStyles } from '../../theme/theme.js';
import AppText from '../AppText.js';
import Chip from '../Chip.js';
import ProgressBar from '../ProgressBar.js';
import Row from '../Row.js';

export default function MasteryRow({ figures: { tense, percent, studied, due }, onPress }) {
  const styles = useStyles();
  const isStarted = percent !== null;
  const counts = `${studied} studied · ${due} due`;
  return (
    <Row
      label={`${tense.name}: ${isStarted ? `${percent}% mastered, ${counts}` : 'Not started'}`}
      onPress={onPress}
    >
      <View style={styles.top}>
        <AppText variant="strong" italian>
          {tense.name}
        </AppText>
        {isStarted ? (
          <Chip tone="onFill" style={styles.percent}>
            {percent}%
          </Chip>
        ) : (
          <AppText variant="small" tone="muted">
            Not started
          </AppText>
        )}
      </View>
      {isStarted && (
        <>
          <ProgressBar label={`${tense.name} mastered`} percent={percent} />
          <AppText variant="small" tone="muted">
            {counts}
          </AppText>
        </>
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, line }) => ({
  top: { ...line, flexWrap: 'wrap', justifyContent: 'space-between', marginBottom: 3 },
  percent: { minWidth: 60, fontSize: 16, backgroundColor: colors.navy },
}));
