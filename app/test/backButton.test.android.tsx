import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { OverlayProvider } from '@/components';
import { FormScreen, FormText, useEndpointForm } from '@/components/form';
import { CodeStep } from '@/features/access/signIn/CodeStep';
import { emitBackPress } from './support/nativeEvents';
import { renderOnScreen } from './support/render';

const Stack = createNativeStackNavigator();

function NameForm() {
  const form = useEndpointForm('createStudent', { values: { name: '' } });
  return (
    <FormScreen form={form} title="New student">
      <FormText form={form} name="name" label="Name" />
    </FormScreen>
  );
}

const typeName = () => act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Ada'));
const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

describe('on a form, the back button', () => {
  beforeEach(() => {
    render(
      <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
        <OverlayProvider>
          <Stack.Navigator>
            <Stack.Screen name="Home">{() => null}</Stack.Screen>
            <Stack.Screen name="Form" component={NameForm} />
          </Stack.Navigator>
        </OverlayProvider>
      </NavigationContainer>,
    );
  });

  test('goes back if nothing was typed', async () => {
    await emitBackPress();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('keeps typed text if the user declines to discard it', async () => {
    await typeName();
    await emitBackPress();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
  });

  test('goes back if the user discards typed text', async () => {
    await typeName();
    await emitBackPress();
    await pressButton('Discard');
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

test('on the code step of sign-in, the back button returns to the first step', async () => {
  const onBack = jest.fn();
  renderOnScreen(<CodeStep identifier="+905320000012" inviteCode="" onBack={onBack} />);
  await emitBackPress();
  expect(onBack).toHaveBeenCalledTimes(1);
});
