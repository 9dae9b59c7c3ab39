import { View } from 'react-native';
import { dateOf } from '../../study/days.js';
import { themedStyles } from '../../theme/theme.js';
import AppText from '../AppText.js';
import Panel from '../Panel.js';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

export default function Calendar({ days }) {
  const styles = useStyles();
  const daysAfterMonday = (dateOf(days[0].date).getDay() + 6) % 7;
  return (
    <Panel surface="peach" style={styles.grid}>
      {WEEKDAYS.map((name) => (
        <AppText key={name} aria-hidden variant="tag" tone="muted" centered style={styles.cell}>
          {name}
        </AppText>
      ))}
      <View style={{ width: `${daysAfterMonday * 14.28}%` }} />
      {days.map(({ date, isActive }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${dateOf(date).toDateString()}: ${isActive ? 'active' : 'no reviews'}`}
          style={styles.cell}
        >
          <View style={[styles.day, isActive && styles.active]}>
            <AppText
              variant={isActive ? 'label' : 'small'}
              tone={isActive ? 'onAction' : 'ink'}
              centered
            >
              {dateOf(date).getDate()}
            </AppText>
          </View>
        </View>
      ))}
    </Panel>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 10 },
  cell: { width: '14.28%', padding: 1 },
  day: { minHeight: 36, justifyContent: 'center', borderRadius: 10 },
  active: { backgroundColor: colors.action },
}));
