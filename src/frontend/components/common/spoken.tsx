import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './Text';

/**
 * Has the screen reader say each new text, other than the one it is `known` to start with.
 * On a phone, neither the role `alert` nor `aria-live` on text says anything.
 */
export function useSpoken(text: string | undefined, known?: string): void {
  const latest = useRef(known);
  useEffect(() => {
    if (text && text !== latest.current) AccessibilityInfo.announceForAccessibility(text);
    latest.current = text;
  }, [text]);
}

/** A value that is spoken when it changes, and not when first shown. */
export function LiveText(props: TextProps & { children?: string }): ReactNode {
  useSpoken(props.children, props.children);
  return <Text aria-live="polite" {...props} />;
}
