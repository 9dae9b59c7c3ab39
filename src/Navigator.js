import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hide } from 'expo-splash-screen';
import { StyleSheet } from 'react-native';
import Header from './components/Header.js';
import ScreenFrame from './components/ScreenFrame.js';
import BandScreen from './screens/BandScreen.js';
import HomeScreen from './screens/HomeScreen.js';
import MasteryScreen from './screens/MasteryScreen.js';
import PhraseDetailScreen from './screens/PhraseDetailScreen.js';
import PhrasesScreen from './screens/PhrasesScreen.js';
import ReviewScreen from './screens/ReviewScreen.js';
import SettingsScreen from './screens/SettingsScreen.js';
import StarredScreen from './screens/StarredScreen.js';
import ThemeScreen from './screens/ThemeScreen.js';
import VerbDetailScreen from './screens/VerbDetailScreen.js';
import VerbsScreen from './screens/VerbsScreen.js';
import WordsScreen from './screens/WordsScreen.js';
import { useTheme } from './theme/theme.js';

const Stack = createStackNavigator();

const header = ({ navigation, route, options, back }) => (
  <Header title={options.title ?? route.name} onBack={back && navigation.goBack} />
);
const framed = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;
const titleFromParams = ({ route }) => ({ title: route.params.title });
// Review draws its own header, and the stack must not dismiss the keyboard that it opens.
const REVIEW_OPTIONS = { headerShown: false, keyboardHandlingEnabled: false };

export default function Navigator() {
  const { colors, isDark } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      onReady={hide}
    >
      <Stack.Navigator screenOptions={{ header, headerMode: 'screen', cardStyle: styles.card }}>
        <Stack.Group screenLayout={framed}>
          <Stack.Screen
            name="Home"
            component={HomeScreen}
            options={{ title: 'Italian Verb Learning' }}
          />
          <Stack.Screen name="Verbs" component={VerbsScreen} />
          <Stack.Screen
            name="VerbDetail"
            component={VerbDetailScreen}
            options={({ route }) => ({ title: route.params.verb.infinitive })}
          />
          <Stack.Screen name="Phrases" component={PhrasesScreen} />
          <Stack.Screen name="Theme" component={ThemeScreen} options={titleFromParams} />
          <Stack.Screen
            name="PhraseDetail"
            component={PhraseDetailScreen}
            options={{ title: 'Phrase' }}
          />
          <Stack.Screen name="Words" component={WordsScreen} />
          <Stack.Screen name="Band" component={BandScreen} options={titleFromParams} />
          <Stack.Screen name="Mastery" component={MasteryScreen} />
          <Stack.Screen name="Starred" component={StarredScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
        <Stack.Screen name="Review" component={ReviewScreen} options={REVIEW_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  // In a browser, a card without this grows instead of scrolling.
  card: { flex: 1 },
});
