import { addDays, localDateOf } from '@hub/domain/shared/calendar';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { openApp, press, signInAthlete, switchAccount } from './app';

const NOTE = 'Kept the underhook';

async function logSession() {
  await press('Log session');
  await press('90 min', 'radio');
  fireEvent.changeText(screen.getByLabelText('Notes'), NOTE);
  await press('Add a round');
  await press('One more sub for');
  await press('Done');
  await press('Save session');
  await waitFor(() => expect(screen).toHavePathname('/'));
}

async function storedSessions(userId: string) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${userId}/record/session/`));
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => text);
}

afterEach(async () => {
  await switchAccount(null);
  jest.clearAllTimers();
});

test('a signed-out device shows the sign-in form', async () => {
  openApp();
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

describe('a signed-in athlete with no network', () => {
  let userId: string;
  beforeEach(async () => {
    userId = await signInAthlete();
  });

  test('is invited to log a first session', async () => {
    openApp();
    expect(await screen.findByText('Day one starts here')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log your first session' })).toBeEnabled();
  });

  test('saves a session with a round and sees its figures and charts', async () => {
    openApp();
    await logSession();
    expect(await storedSessions(userId)).toEqual([expect.stringContaining(NOTE)]);
    await waitFor(() => expect(screen.getByTestId('hours')).toHaveTextContent('1.5'));
    expect(await screen.findByLabelText(/^Hours per week\. .*1\.5 h/)).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Submissions per month\. .*1 for · 0 against/)).toBeOnTheScreen();
    expect(await screen.findByText('Training load')).toBeOnTheScreen();
  });

  test('finds a session in History, read back from storage, and opens it', async () => {
    openApp();
    await logSession();
    screen.unmount();
    await switchAccount(null);
    await switchAccount(userId);

    openApp('/history');
    await press(new RegExp(NOTE));
    expect(await screen.findByText('Rounds · 1')).toBeOnTheScreen();
    expect(screen).toHaveSegments(['session', '[id]']);
    expect(screen.getByText(/^Saved on this device\. It syncs/)).toBeOnTheScreen();
  });

  test('dates a session with the native picker', async () => {
    const date = addDays(localDateOf(new Date()), -10);
    const picked = new Date(`${date}T12:00:00`);
    if (Platform.OS === 'android')
      require('@react-native-community/datetimepicker/jest').mockAndroidDialogDateChange(picked);

    openApp();
    await press('Log session');
    await press('Pick…', 'radio');
    if (Platform.OS === 'ios') {
      const calendar = screen.UNSAFE_getByType(DateTimePicker).findByType('RNDateTimePicker');
      await act(async () => calendar.props.onChange({ nativeEvent: { timestamp: picked.getTime() } }));
    }
    await press('Save session');
    await waitFor(async () =>
      expect(await storedSessions(userId)).toEqual([expect.stringContaining(`"date":"${date}"`)]),
    );
  });

  test('runs a live round with the screen kept awake', async () => {
    openApp('/live');
    await press('Start round 1');
    await press(/I got a sub/);
    expect(impactAsync).toHaveBeenCalled();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    await press('Pause');
    expect(await screen.findByText('Round 1 paused')).toBeOnTheScreen();
  });

  test.each([
    ['/settings', 'First day of the week'],
    ['/edit-profile', 'Home city'],
    ['/badges', 'Badges & points'],
    ['/goals', 'Goals'],
    ['/journey', 'Journey'],
    ['/mastery', 'Mastery'],
    ['/sparring', 'Sparring'],
  ])('opens %s', async (path, text) => {
    openApp(path);
    expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
    expect(screen).toHavePathname(path);
  });
});
