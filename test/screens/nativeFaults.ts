import { StyleSheet } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';

import { listNativeViews } from './phoneApp';

type NativeView = ReturnType<typeof listNativeViews>[number];

const isNative = ({ type }: NativeView) => typeof type === 'string';
const isControl = (view: NativeView) =>
  isNative(view) && view.props.accessible === true && view.props.onClick !== undefined;

/** What a browser tolerates and a phone does not, each with its test. */
const FAULT_CHECKS: Record<string, (view: NativeView) => boolean> = {
  'a string outside Text': ({ type, children }) =>
    String(type) !== 'Text' && children.some((child) => typeof child === 'string'),

  'a fractional accessibility value': ({ props }) =>
    [props['aria-valuemin'], props['aria-valuemax'], props['aria-valuenow']]
      .concat(Object.values(props.accessibilityValue ?? {}))
      .some((value) => typeof value === 'number' && !Number.isInteger(value)),

  'a style that is NaN or infinite': ({ props }) =>
    Object.values(StyleSheet.flatten(props.style) ?? {}).some((value) =>
      /NaN|Infinity/.test(String(value)),
    ),

  'a control inside an accessible view, where VoiceOver cannot reach it': (view) =>
    view.props.accessible === true && view.findAll(isControl).some((control) => control !== view),
};

function describeView(view: NativeView) {
  const texts = view
    .findAll(isNative)
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
  return `${String(view.type)} "${view.props.accessibilityLabel ?? texts[0] ?? ''}"`;
}

export function listNativeFaults() {
  const viewFaults = listNativeViews().flatMap((view) =>
    Object.entries(FAULT_CHECKS)
      .filter(([, hasFault]) => hasFault(view))
      .map(([fault]) => `${describeView(view)} has ${fault}`),
  );
  const styleFaults = [...getWarnings().keys()].map(
    (className) => `The class "${className}" has no native style`,
  );
  return [...viewFaults, ...styleFaults];
}
