import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, screen} from '@testing-library/react-native';
import {Text, View} from 'react-native';
import {createStore} from 'zustand/vanilla';
import {useStoreWhileFocused} from '../../src/hooks/useStoreWhileFocused';

const Stack = createNativeStackNavigator();

function Debt({store}) {
  const debt = useStoreWhileFocused(store, state => state.debt);
  return <Text testID="debt">{debt}</Text>;
}

function getDebtText() {
  return screen.getByTestId('debt', {includeHiddenElements: true});
}

function renderDebtScreen() {
  const store = createStore(() => ({debt: 100}));
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Debt">{() => <Debt store={store} />}</Stack.Screen>
        <Stack.Screen name="Other">{() => <View />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return {store, navigation};
}

test('a focused screen shows a change', () => {
  const {store} = renderDebtScreen();

  act(() => store.setState({debt: 200}));

  expect(getDebtText()).toHaveTextContent('200');
});

test('a covered screen does not render for a change', () => {
  const {store, navigation} = renderDebtScreen();
  act(() => navigation.navigate('Other'));

  act(() => store.setState({debt: 200}));

  expect(getDebtText()).toHaveTextContent('100');
});

test('a screen that regains the focus shows the changes made meanwhile', () => {
  const {store, navigation} = renderDebtScreen();
  act(() => navigation.navigate('Other'));
  act(() => store.setState({debt: 200}));

  act(() => navigation.goBack());

  expect(getDebtText()).toHaveTextContent('200');
});

test('a component outside a screen shows a change', () => {
  const store = createStore(() => ({debt: 100}));
  render(<Debt store={store} />);

  act(() => store.setState({debt: 200}));

  expect(getDebtText()).toHaveTextContent('200');
});
