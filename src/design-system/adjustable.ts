import type { ViewProps } from 'react-native';

const STEP_BY_INPUT: Record<string, 1 | -1> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

type Adjustable = {
  label: string;
  min: number;
  max: number;
  value: number;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
};

type AdjustableProps = ViewProps & { onKeyDown: (event: { nativeEvent: { key: string } }) => void };

/** Props that make a view a slider for screen readers and hardware keyboards. */
export function getAdjustableProps({
  label,
  min,
  max,
  value,
  valueText,
  onStep,
}: Adjustable): AdjustableProps {
  function handleInput(inputName: string): void {
    const direction = STEP_BY_INPUT[inputName];
    if (direction) onStep(direction);
  }
  return {
    accessible: true,
    tabIndex: 0,
    // iOS maps `role="slider"` to no trait, so VoiceOver could not change the value.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) => handleInput(event.nativeEvent.actionName),
    onKeyDown: (event) => handleInput(event.nativeEvent.key),
  };
}
