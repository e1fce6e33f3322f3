import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Lets typing pause first. */
const ANNOUNCEMENT_DELAY_MS = 700;

/** Announces each change of `text` on iOS, which ignores `aria-live`. */
export function useVoiceOverAnnouncement(text: string | undefined): void {
  const announcedTextRef = useRef(text);

  useEffect(() => {
    if (Platform.OS !== 'ios' || text === announcedTextRef.current) return undefined;
    const timeout = setTimeout(() => {
      announcedTextRef.current = text;
      if (text) AccessibilityInfo.announceForAccessibility(text);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);
}
