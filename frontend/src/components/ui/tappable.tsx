import { type ReactElement, type ReactNode, type Ref, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from './double-tap';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress: () => void;
  /** A double tap presses it once. Otherwise quick taps all count, as on a stepper. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of everything that can be tapped: a button by default, dimmed while pressed. */
export function Tappable({
  style,
  role = 'button',
  onPress,
  once,
  ...props
}: TappableProps): ReactElement {
  const self = useRef(null);
  // A browser presses buttons on Space, but not radios, tabs, switches or check boxes.
  const keyboard = role !== 'button' &&
    role !== 'link' && {
      onKeyDown: (
        event: Pick<KeyboardEvent, 'key' | 'preventDefault'>,
      ): void => {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      {...props}
      {...keyboard}
      role={role}
      onPress={(event) => {
        if (!isSecondTap(event, once ? undefined : self)) onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
