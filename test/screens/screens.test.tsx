import './hermesGlobals';
import './nativeMocks';

import { readdirSync } from 'node:fs';
import { format } from 'node:util';

import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';

import { ACCOUNT_CASES } from './accountCases';
import { CREATOR_CASES } from './creatorCases';
import { LISTENER_CASES } from './listenerCases';
import { listNativeFaults } from './nativeFaults';
import { registerNativeStyles } from './nativeStyles';
import { pressButton, renderApp, startRuntime } from './phoneApp';
import { buildUrl } from './screenCase';

const SCREEN_CASES = [...LISTENER_CASES, ...CREATOR_CASES, ...ACCOUNT_CASES];

it('has a case for each route file', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', ''));
  expect([...new Set(SCREEN_CASES.map(({ route }) => route))].sort()).toEqual(routes.sort());
});

describe('listNativeFaults', () => {
  it.each([
    ['a string outside Text', () => <View>Start</View>],
    ['a fractional accessibility value', () => <View aria-valuenow={0.5} />],
    ['a style that is NaN', () => <View style={{ width: NaN }} />],
    [
      'a control inside an accessible view',
      () => (
        <View accessible>
          <Pressable onPress={jest.fn()} />
        </View>
      ),
    ],
  ])('finds %s', (fault, FaultyView) => {
    render(<FaultyView />);
    expect(listNativeFaults()).toEqual([expect.stringContaining(fault)]);
  });
});

describe('renders', () => {
  let consoleMessages: string[];

  beforeEach(() => {
    jest.useFakeTimers();
    registerNativeStyles();
    consoleMessages = [];
    // NativeWind reports a style change that remounts a view through `console.log`.
    for (const level of ['error', 'warn', 'log'] as const) {
      jest.spyOn(console, level).mockImplementation((...values) => {
        consoleMessages.push(format(...values));
      });
    }
  });

  afterEach(() => {
    jest.clearAllTimers();
  });

  for (const screenCase of SCREEN_CASES) {
    const {
      route,
      state,
      buttons = [],
      expectedTexts,
      expectedLabels = [],
      expectedTestIds = [],
    } = screenCase;

    it(state ? `${route}: ${state}` : route, async () => {
      const runtime = await startRuntime(screenCase.login, screenCase.services);
      await screenCase.prepare?.(runtime);
      await renderApp(runtime, buildUrl(screenCase));
      for (const name of buttons) await pressButton(name);

      expect(consoleMessages).toEqual([]);
      expect(listNativeFaults()).toEqual([]);
      for (const text of expectedTexts) expect(screen.getAllByText(text)).not.toHaveLength(0);
      for (const label of expectedLabels)
        expect(screen.getAllByLabelText(label)).not.toHaveLength(0);
      for (const id of expectedTestIds) {
        expect(screen.getAllByTestId(id, { includeHiddenElements: true })).not.toHaveLength(0);
      }
    });
  }
});
