import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Text, View} from 'react-native';
import {createStore} from 'zustand/vanilla';
import {useStoreWhileFocused} from '../../src/hooks/useStoreWhileFocused';

jest.useFakeTimers();

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function Debt({store}) {
  const debt = useStoreWhileFocused(store, state => state.debt);
  return <Text testID="debt">{debt}</Text>;
}

function getDebtText() {
  return screen.getByTestId('debt', {includeHiddenElements: true});
}

/** Nests a stack in a tab, as the app's sections do. */
function renderDebtScreen() {
  const store = createStore(() => ({debt: 100}));
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Tabs.Navigator>
        <Tabs.Screen name="Section">
          {() => (
            <Stack.Navigator>
              <Stack.Screen name="Debt">
                {() => <Debt store={store} />}
              </Stack.Screen>
              <Stack.Screen name="PushedScreen">{() => <View />}</Stack.Screen>
            </Stack.Navigator>
          )}
        </Tabs.Screen>
        <Tabs.Screen name="OtherSection">{() => <View />}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  return {store, navigation};
}

function changeDebtBehind(routeName) {
  const {store, navigation} = renderDebtScreen();
  act(() => navigation.navigate(routeName));
  act(() => store.setState({debt: 200}));
  return navigation;
}

test('a focused screen shows a change', () => {
  const {store} = renderDebtScreen();

  act(() => store.setState({debt: 200}));

  expect(getDebtText()).toHaveTextContent('200');
});

describe.each(['PushedScreen', 'OtherSection'])(
  'a screen behind %s',
  routeName => {
    test('does not render for a change', () => {
      changeDebtBehind(routeName);

      expect(getDebtText()).toHaveTextContent('100');
    });

    test('shows the change when it regains the focus', () => {
      const navigation = changeDebtBehind(routeName);

      act(() => navigation.goBack());

      expect(getDebtText()).toHaveTextContent('200');
    });
  },
);

test('a screen shows a change as soon as the back gesture reveals it', () => {
  changeDebtBehind('PushedScreen');

  fireEvent(getDebtText(), 'willAppear');

  expect(getDebtText()).toHaveTextContent('200');
});

test('a component outside a screen shows a change', () => {
  const store = createStore(() => ({debt: 100}));
  render(<Debt store={store} />);

  act(() => store.setState({debt: 200}));

  expect(getDebtText()).toHaveTextContent('200');
});
